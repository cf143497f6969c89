import { MARK_COLORS, PLASTER } from '@mendlane/domain';

const shape = (name: string, box: Record<string, number>, fill: string) =>
  `<${name} ${Object.entries(box)
    .map(([key, value]) => `${key}="${value}"`)
    .join(' ')} fill="${fill}"/>`;

/** The brand's mark, for pages, PDFs and links' pictures. */
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" aria-hidden="true" width="32" height="32" viewBox="-50 -50 100 100">
${shape('rect', { x: -50, y: -50, width: 100, height: 100, rx: 28 }, MARK_COLORS.dots)}
<g transform="rotate(-45)">
${shape('rect', PLASTER.strip, MARK_COLORS.strip)}${shape('rect', PLASTER.pad, MARK_COLORS.pad)}
${PLASTER.dots.map((dot) => shape('circle', dot, MARK_COLORS.dots)).join('')}
</g></svg>`;
