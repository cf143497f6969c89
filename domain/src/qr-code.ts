import { encode } from 'uqr';

/** The blank margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

/** A QR code as one SVG path, to fill with black on a white square of `side` units. */
export function qrShape(value: string): { side: number; path: string } {
  const { size, data } = encode(value, { ecc: 'M', border: QUIET_ZONE });
  const bars = data.flatMap((modules, y) =>
    Array.from(
      modules.map(Number).join('').matchAll(/1+/g),
      ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { side: size, path: bars.join('') };
}

/** Black on white in dark mode too, since not every scanner reads the reverse. */
export function qrSvg(value: string): string {
  const { side, path } = qrShape(value);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges"><rect width="${side}" height="${side}" rx="2" fill="#fff"/><path d="${path}" fill="#000"/></svg>`;
}
