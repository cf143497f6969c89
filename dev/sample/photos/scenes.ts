// Close-ups of damaged devices, as SVG on a canvas of 1200 by 900.

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** From 0 to 1 with no pattern to the eye, and the same on every run. */
export const scatter = (seed: number) => Math.abs(Math.sin(seed * 91.7) * 4375.5) % 1;

const around = (x: number, y: number, turn: number, reach: number) =>
  `${x + reach * Math.cos(turn * 2 * Math.PI)},${y + reach * Math.sin(turn * 2 * Math.PI)} `;

const RAYS = 21;
const crackPoint = (ray: number, step: number) =>
  around(70, 210, (ray + 0.7 * scatter(ray * 9 + step)) / RAYS, step ** 2 * (5 + 8 * scatter(ray)));

const cracks =
  times(RAYS, (ray) => `<polyline points="${times(8, (step) => crackPoint(ray, step))}"/>`) +
  times(
    4,
    (ring) => `<polygon opacity=".6" points="${times(RAYS, (ray) => crackPoint(ray, ring + 1))}"/>`,
  );

const table = `<rect width="1200" height="900" fill="#b98a5a"/>${times(
  70,
  (line) => `
  <path d="M0 ${line * 13} q400 ${50 * scatter(line) - 25} 1200 9" fill="none" stroke="#6b4423"
    stroke-width="${1 + 5 * scatter(line + 3)}" opacity="${0.25 * scatter(line + 7)}"/>`,
)}`;

const benchMat = `<rect width="1200" height="900" fill="#2b6ca3"/>${times(
  20,
  (line) => `
  <path d="M${line * 60} 0v900M0 ${line * 60}h1200" stroke="#fff" opacity=".16"/>`,
)}`;

const shatteredPhone = (surface: string, tilt: number) => `${surface}
  <g transform="translate(600 450) rotate(${tilt})">
    <rect x="-172" y="-365" width="380" height="780" rx="60" opacity=".5" filter="url(#soft)"/>
    <rect x="-190" y="-390" width="380" height="780" rx="60" fill="#08090c" stroke="#8b929c" stroke-width="7"/>
    <clipPath id="screen"><rect x="-176" y="-376" width="352" height="752" rx="48"/></clipPath>
    <g clip-path="url(#screen)">
      <rect x="-176" y="-376" width="352" height="752" fill="url(#glass)"/>
      <path d="M96-376v752" stroke="#4ade80" stroke-width="4" opacity=".7"/>
      <g fill="none" stroke="#e5edf5" stroke-width="1.5" opacity=".85">${cracks}</g>
    </g>
    <rect x="-52" y="-358" width="104" height="30" rx="15"/>
  </g>`;

const dentedLid = `${benchMat}
  <g transform="translate(600 450) rotate(-5)">
    <rect x="-440" y="-290" width="910" height="630" rx="36" opacity=".5" filter="url(#soft)"/>
    <rect x="-455" y="-315" width="910" height="630" rx="36" fill="url(#metal)" stroke="#eef0f3" stroke-width="3"/>
    <rect x="-330" y="-321" width="660" height="12" rx="5" fill="#1f2329"/>
    <ellipse cx="290" cy="170" rx="40" ry="24" fill="#4b5260" filter="url(#soft)"/>
    <ellipse cx="306" cy="196" rx="36" ry="12" fill="#fff" filter="url(#soft)"/>
    ${times(6, (mark) => `<path d="M${235 + 50 * scatter(mark)} ${150 + 7 * mark}l55 14" stroke="#fff" opacity=".5"/>`)}
  </g>`;

const chip = (x: number, y: number, pins: number) => `
  ${times(pins, (pin) => `<path d="M${x + 12 + pin * 24} ${y - 20}v${pins * 24 + 40}M${x - 20} ${y + 12 + pin * 24}h${pins * 24 + 40}" stroke="#c3c8cf" stroke-width="10"/>`)}
  <rect x="${x}" y="${y}" width="${pins * 24}" height="${pins * 24}" rx="6" fill="url(#glass)"/>`;

const corrodedBoard = `<rect width="1200" height="900" fill="#12352b"/>
  ${times(36, (track) => `<path d="M0 ${track * 26}h${700 - track * 11}l70 70H1200" fill="none" stroke="#26614c" stroke-width="5"/>`)}
  ${times(
    48,
    (
      part,
    ) => `<g transform="translate(${330 + (part % 12) * 70} ${70 + Math.floor(part / 12) * 240})">
    <rect width="44" height="22" fill="#c3c8cf"/><rect x="9" width="26" height="22" fill="${part % 3 ? '#a67c52' : '#16181d'}"/></g>`,
  )}
  ${chip(400, 370, 6)}${chip(780, 290, 12)}
  ${times(2, (port) => `<rect x="-30" y="${170 + port * 320}" width="270" height="230" rx="26" fill="url(#metal)"/>`)}
  <ellipse cx="330" cy="440" rx="130" ry="100" fill="#8fd3bd" opacity=".45" filter="url(#soft)"/>
  ${times(320, (speck) => `<circle transform="translate(${around(330, 440, scatter(speck), 135 * scatter(speck + 500))})" r="${2 + 7 * scatter(speck + 900)}" fill="${speck % 3 ? '#6cc5ad' : '#e6f2ea'}" opacity=".65"/>`)}`;

const tillReceipt = `${table}
  <g transform="translate(600 450) rotate(-7)">
    <rect x="-205" y="-370" width="430" height="770" opacity=".4" filter="url(#soft)"/>
    <rect x="-215" y="-385" width="430" height="770" fill="#f7f4ec"/>
    <g fill="#4a4d55">
      <rect x="-120" y="-330" width="240" height="26"/>
      ${times(9, (row) => `<path d="M-175 ${row * 44 - 240}h${110 + 130 * scatter(row + 1)}v12H-175zM115 ${row * 44 - 240}h60v12h-60z"/>`)}
      <path d="M-175 170h350v3h-350zM-175 195h110v24h-110zM85 195h90v24H85z"/>
      ${times(32, (bar) => `<rect x="${bar * 9 - 144}" y="270" width="${2 + 5 * scatter(bar)}" height="64"/>`)}
    </g>
  </g>`;

export const SCENES = {
  tillReceipt,
  phoneAtHome: shatteredPhone(table, 14),
  phoneOnBench: shatteredPhone(benchMat, -82),
  dentedLid,
  corrodedBoard,
};
