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
      }
      input,
      [rows='1']::placeholder {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      @media (max-width: 359px) {
        ::placeholder {
          font-size: 0.875rem;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Mendlane needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
