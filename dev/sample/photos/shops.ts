import { times } from './scenes';

const COLOURS = ['#b4532a', '#0f766e', '#4338ca', '#1f2937', '#be123c', '#a16207', '#15803d'];

/** Strokes on a square of 100: a circuit, a spark, a chip, a phone and a power sign. */
const EMBLEMS = [
  'M31 34h17l14 14h7M31 66h12l-5-14M69 66H55M21 34a5 5 0 1 0 0-.1M69 48a5 5 0 1 0 0-.1M21 66a5 5 0 1 0 0-.1M69 66a5 5 0 1 0 0-.1',
  'M55 20 31 55h17l-3 25 24-35H52z',
  'M33 33h34v34H33zM43 22v11M57 22v11M43 67v11M57 67v11M22 43h11M22 57h11M67 43h11M67 57h11',
  'M34 21h32v58H34zM43 50l6 6 9-12',
  'M50 22v26M36 33a23 23 0 1 0 28 0',
];

const colourOf = (seed: number) => COLOURS[seed % COLOURS.length] ?? '';
const emblem = (seed: number) => `<path d="${EMBLEMS[seed % EMBLEMS.length] ?? ''}" fill="none"
  stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>`;

export const logo = (seed: number): string => `
  <svg xmlns="http://www.w3.org/2000/svg" width="200" height="200" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${colourOf(seed)}"/>${emblem(seed)}
  </svg>`;

const bricks = times(
  26,
  (row) => `<path d="M0 ${row * 30}h1200" stroke="#000" opacity=".12" stroke-width="3"/>
  <path d="M${(row % 2) * 40} ${row * 30 + 15}h1200" stroke="#000" opacity=".12" stroke-width="30" stroke-dasharray="3 77"/>`,
);

const shelf = (y: number) =>
  `<rect x="250" y="${y}" width="400" height="9" fill="#8a6240"/>${times(
    7,
    (at) =>
      `<rect x="${268 + at * 54}" y="${y - 66}" width="36" height="66" rx="7" fill="url(#glass)"/>`,
  )}`;

/** A scene for `drawScene`. */
export const shopfront = (seed: number): string => `
  <rect width="1200" height="900" fill="${seed % 2 ? '#9c5a48' : '#cfc6b8'}"/>${bricks}
  <rect y="790" width="1200" height="110" fill="#8d9096"/>
  <rect x="180" y="110" width="840" height="690" fill="#22262e"/>
  <rect x="195" y="125" width="810" height="150" fill="${colourOf(seed)}"/>
  <g transform="translate(510 110) scale(1.8)">${emblem(seed)}</g>
  <rect x="215" y="300" width="470" height="430" fill="#fbe7bd"/>${shelf(470)}${shelf(580)}
  <rect x="215" y="650" width="470" height="80" fill="#a87b4f"/>
  <path d="M385 650l10-52h110l10 52z" fill="url(#metal)"/>
  <rect x="725" y="300" width="260" height="500" fill="${colourOf(seed)}"/>
  <rect x="755" y="380" width="200" height="290" fill="#f3d9a4"/>
  <rect x="738" y="540" width="9" height="90" rx="4" fill="url(#metal)"/>
  <path d="M215 640 500 300h90L230 730h-15z" fill="#fff" opacity=".2"/>
  ${times(14, (at) => `<path d="M${180 + at * 60} 280h60v50a30 26 0 0 1-60 0z" fill="${at % 2 ? '#f7f3ea' : colourOf(seed)}"/>`)}`;
