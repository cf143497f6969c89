/** The border is the blank margin that the standard asks for, in modules. */
export const QR_OPTIONS = { ecc: 'M', border: 4 } as const;

/** A QR code as one SVG path, to fill with black on a white square of `side` units. */
export function qrShape({ data }: { data: boolean[][] }): { side: number; path: string } {
  const bars = data.flatMap((modules, y) =>
    Array.from(
      modules.map(Number).join('').matchAll(/1+/g),
      ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { side: data.length, path: bars.join('') };
}
