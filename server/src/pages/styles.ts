import { fontPath, PAGE_FONT_WEIGHTS } from './font-files';

const fontFaces = PAGE_FONT_WEIGHTS.map(
  (weight) => /* css */ `
@font-face { font-family: 'Plus Jakarta Sans'; font-weight: ${weight}; font-display: swap;
  src: url(${fontPath(weight)}) }`,
);

const tones = ['grey', 'amber', 'emerald', 'rose'].map(
  (tone) => `.${tone} { background: var(--${tone}-fill); color: var(--${tone}-text) }`,
);

/** The colours have the names and values of the app's, in mobile/src/theme/palette.ts. */
export const STYLES = /* css */ `${fontFaces.join('')}
:root { color-scheme: light dark;
  --page: #f9fafb; --card: #ffffff; --hairline: #eceef2; --outline: #dde1e7;
  --ink: #111827; --muted: #5b6472; --brand: #2563eb; --link: #1d4ed8; --frost: #eef4ff;
  --grey-fill: #f3f4f6; --grey-text: #374151; --amber-fill: #fffbeb; --amber-text: #b45309;
  --emerald-fill: #ecfdf5; --emerald-text: #047857; --rose-fill: #fff1f2; --rose-text: #be123c }
@media (prefers-color-scheme: dark) { :root {
  --page: #0b1019; --card: #151c28; --hairline: #232d3d; --outline: #344054;
  --ink: #f3f5f8; --muted: #a3adbd; --link: #8db4ff;
  --grey-fill: #232c3b; --grey-text: #d3d9e2; --amber-fill: #30240e; --amber-text: #fcd34d;
  --emerald-fill: #0c2d25; --emerald-text: #6ee7b7; --rose-fill: #381622; --rose-text: #fda4af } }

* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--ink); overflow-wrap: anywhere;
  text-rendering: geometricPrecision; word-spacing: 0.04em; text-wrap-style: pretty;
  font: 500 0.9375rem/1.5 'Plus Jakarta Sans', system-ui, sans-serif }
a { color: var(--link) }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px }

header { background: var(--card); border-bottom: 1px solid var(--hairline) }
header p, main { max-width: 35rem; margin: 0 auto; padding: 12px 16px }
header .pill { margin-inline-start: auto; font-size: min(0.75rem, 16px); letter-spacing: 0 }
header p { display: flex; flex-wrap: wrap; align-items: center; gap: 10px;
  font-size: min(1.375rem, 28px); font-weight: 800; letter-spacing: -0.02em }
main { display: grid; gap: 12px; padding-bottom: 40px }

.hero { padding: 20px; border-radius: 20px; color: #ffffff;
  background: radial-gradient(circle at calc(100% - 12px) 0, #ffffff1a 76px, transparent 77px),
    linear-gradient(135deg, #2f6ae0, #1f56c4, #143b8f) #1f56c4 }
.hero .meta { color: var(--frost) }
h1 { font-size: 1.625rem; line-height: 1.25; font-weight: 800; letter-spacing: -0.02em }
.figures { display: flex; flex-wrap: wrap; gap: 8px 1rem; margin-top: 14px; padding-top: 14px;
  border-top: 1px solid #ffffff33 }
.figures p { flex: 1 0 auto; max-width: 100%; overflow-wrap: break-word }
.figures b { display: block; font-size: 1.125rem; color: #ffffff }
b, h2, h3 { font-size: inherit; font-weight: 800 }
h2 { margin-top: 6px; font-size: 0.75rem; letter-spacing: 0.08em; text-transform: uppercase;
  color: var(--muted) }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 6px 8px }
.row h3 { flex: 1 1 9rem }
.pill { display: inline-flex; align-items: center; gap: 4px; padding: 3px 10px; border-radius: 1rem;
  font-size: 0.75rem; font-weight: 800 }
svg { flex: none }
.notice { display: grid; gap: 2px; padding: 10px 14px; border-radius: 14px; font-size: 0.875rem }
${tones.join('')}
.card { display: grid; gap: 8px; padding: 16px; border-radius: 16px;
  background: var(--card); border: 1px solid var(--hairline) }
.meta { font-size: 0.8125rem; color: var(--muted) }

.meta bdi { display: inline-block }
.button { display: grid; place-items: center; width: 100%; min-height: 48px; padding: 8px 16px;
  border: 1px solid transparent; border-radius: 14px; background: var(--brand); color: #ffffff;
  box-shadow: 0 6px 14px #2563eb38; font: inherit; font-weight: 800;
  text-align: center; text-decoration: none; cursor: pointer }
.button.secondary { background: var(--card); border-color: var(--outline); color: var(--ink);
  box-shadow: none }
.button:active { opacity: 0.8 }
.row .button { flex: 1 0; width: auto; overflow-wrap: normal }
.field { display: flex; flex: 99 1 14.5rem; align-items: center; gap: 10px; min-width: 0;
  padding-inline-start: 14px; border: 1px solid var(--outline); border-radius: 14px;
  background: var(--card); color: var(--muted) }
.field:focus-within { border-color: var(--link); box-shadow: 0 0 0 1px var(--link) }
.field input { width: 100%; min-height: 46px; border: 0; outline: 0; background: none;
  color: var(--ink); font: inherit; font-size: 1rem; text-overflow: ellipsis }
::placeholder { color: var(--muted) }
.steps { display: flex; flex-wrap: wrap; gap: 6px; padding: 0 0 4px; list-style: none;
  font-size: 0.75rem; color: var(--muted) }
.steps li { flex: 1 1 3rem; white-space: nowrap }
.steps li::before { content: ''; display: block; height: 6px; margin-bottom: 6px; border-radius: 3px;
  background: var(--outline) }
.steps .reached { color: var(--ink); font-weight: 800 }
.steps .reached::before { background: var(--link) }
.typed { white-space: pre-line }
`;
