<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--color-page);
      }
      #root {
        display: flex;
        flex: 1;
      }
      body,
      button,
      input,
      textarea {
        text-rendering: geometricPrecision;
      }
      /* Text takes its room in a row as it does on a phone. Classes outrank this. */
      :where([dir='auto']:not(input, textarea)) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
        text-wrap-style: pretty;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--color-link);
      }
      input,
      [rows='1']::placeholder {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      /* Our fonts carry their weight in their names. A system font, as for Japanese, must be told. */
      body .font-regular {
        font-weight: 400;
      }
      body .font-semibold {
        font-weight: 600;
      }
      body .font-bold {
        font-weight: 700;
      }
      body .font-extrabold {
        font-weight: 800;
      }
      @media (max-width: 359px) {
        ::placeholder {
          font-size: 0.875rem;
        }
        textarea::placeholder {
          line-height: 1.25rem;
        }
      }
      [data-icon] {
        position: relative;
        flex-shrink: 0;
        font: 1em ionicons;
        user-select: none;
      }
      @media (prefers-reduced-motion: no-preference) {
        /* Late and in few frames, since it runs while the device is busiest. */
        .pulsing {
          animation: pulse-half 800ms steps(10) 600ms infinite alternate;
        }
      }
      @keyframes pulse-half {
        to {
          opacity: 0.5;
        }
      }
    </style>
    <style>
      /* The splash shows before any other file has come, so it has its own copy of the colours. */
      #splash {
        --page: #f9fafb;
        --card: #ffffff;
        --well: #f3f4f6;
        --hairline: #eceef2;
        --grey-line: #e5e7eb;
        --ink: #111827;
        --link: #1d4ed8;
        position: fixed;
        inset: 0;
        z-index: -1;
        background: var(--page);
        color: var(--ink);
        font-family: system-ui, sans-serif;
        font-weight: 800;
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          --page: #0b1019;
          --card: #151c28;
          --well: #212a39;
          --hairline: #232d3d;
          --grey-line: #344054;
          --ink: #f3f5f8;
          --link: #8db4ff;
        }
      }
      #root:empty,
      #root:not(:empty) + #splash a {
        display: none;
      }
      #splash > :is(div, a) {
        display: flex;
        padding: 16px max(16px, 50% - 304px);
      }
      #splash .bar {
        align-items: center;
        gap: 10px;
        padding-top: calc(16px + env(safe-area-inset-top));
        border-bottom: 1px solid var(--hairline);
        background: var(--card);
        font-size: 21px;
        letter-spacing: -0.4px;
      }
      #splash .bar::after {
        content: 'Mendlane';
        font-family: wordmark, system-ui, sans-serif;
      }
      #splash .pulsing {
        flex-direction: column;
        gap: 12px;
      }
      #splash i {
        box-sizing: border-box;
        height: 104px;
        border: 1px solid var(--hairline);
        border-radius: 16px;
        background:
          linear-gradient(var(--grey-line) 0 0) 72px 21px / 45% 14px no-repeat,
          linear-gradient(var(--well) 0 0) 72px 43px / 30% 12px no-repeat,
          linear-gradient(var(--well) 0 0) 16px 74px / calc(100% - 32px) 12px no-repeat var(--card);
      }
      #splash i:first-child {
        height: 52px;
        background: var(--card);
      }
      #splash i + i::before {
        content: '';
        display: block;
        width: 44px;
        height: 44px;
        margin: 16px;
        border-radius: 12px;
        background: var(--well);
      }
      /* For an app that never arrives. */
      #splash a {
        position: absolute;
        inset: auto 0 0;
        justify-content: center;
        padding-block: 24px;
        background: var(--card);
        color: var(--link);
        animation: unseen 0s 20s backwards;
      }
      @keyframes unseen {
        from {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <div class="bar" aria-hidden="true">
        <svg width="32" height="32" viewBox="-50 -50 100 100">
          <rect x="-50" y="-50" width="100" height="100" rx="28" fill="#2563eb" />
          <g transform="rotate(-45)">
            <rect x="-40" y="-15" width="80" height="30" rx="15" fill="#ffffff" />
            <rect x="-14" y="-15" width="28" height="30" fill="#bfdbfe" />
            <path
              d="M-5.5-5.5h0m11 0h0m0 11h0m-11 0h0"
              stroke="#2563eb"
              stroke-width="5.2"
              stroke-linecap="round"
            />
          </g>
        </svg>
      </div>
      <noscript>Mendlane needs JavaScript. Turn it on, then reload this page.</noscript>
      <div class="pulsing" aria-hidden="true"><i></i><i></i><i></i><i></i><i></i></div>
      <a href="">Taking long? Try again</a>
    </div>
  </body>
</html>
