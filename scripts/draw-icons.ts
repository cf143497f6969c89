import sharp from 'sharp';
import { MARK_COLORS, PLASTER } from '@mendlane/domain';
import { PALETTES } from '../mobile/src/theme/palette';

const element = (name: string, attributes: Record<string, string | number>): string =>
  `<${name} ${Object.entries(attributes)
    .map(([key, value]) => `${key}="${value}"`)
    .join(' ')}/>`;

const plaster = (scale: number): string => `
  <g transform="rotate(-45) scale(${scale})">
    ${element('rect', { ...PLASTER.strip, fill: MARK_COLORS.strip })}
    ${element('rect', { ...PLASTER.pad, fill: MARK_COLORS.pad })}
    ${PLASTER.dots.map((dot) => element('circle', { ...dot, fill: MARK_COLORS.dots })).join('')}
  </g>`;

const tile = (rx: number): string =>
  element('rect', { x: -50, y: -50, width: 100, height: 100, rx, fill: PALETTES.light.brand });

// Android tints these icons and reads only their opacity, so the pad is cut out of the strip.
const silhouette = (scale: number): string => `
  <mask id="cut">
    ${element('rect', { ...PLASTER.strip, fill: 'white' })}
    ${element('rect', { ...PLASTER.pad, fill: '#555' })}
    ${PLASTER.dots.map((dot) => element('circle', { ...dot, fill: 'white' })).join('')}
  </mask>
  <g transform="rotate(-45) scale(${scale})">
    ${element('rect', { ...PLASTER.strip, fill: 'white', mask: 'url(#cut)' })}
  </g>`;

const ICONS = [
  // iOS rounds the corners itself; Android crops an adaptive icon to its middle two thirds.
  { file: 'icon.png', size: 1024, shapes: tile(0) + plaster(0.95), opaque: true },
  { file: 'adaptive-icon.png', size: 1024, shapes: plaster(0.62) },
  { file: 'monochrome-icon.png', size: 1024, shapes: silhouette(0.62) },
  { file: 'notification-icon.png', size: 96, shapes: silhouette(1.35) },
  { file: 'splash-icon.png', size: 512, shapes: plaster(1.2) },
  { file: 'favicon.png', size: 96, shapes: tile(28) + plaster(1) },
];

for (const { file, size, shapes, opaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  await (opaque ? image.removeAlpha() : image)
    .png()
    .toFile(`${import.meta.dirname}/../mobile/assets/${file}`);
}
