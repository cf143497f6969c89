import UPNG from '@pdf-lib/upng';

const FULL = 255;
const ALPHA = 3;
const CHANNELS = 4;

/** The PNG as it looks on white, or null if nothing in it is transparent. */
export function onWhiteGround(png: Uint8Array<ArrayBuffer>): Uint8Array | null {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  const [frame] = UPNG.toRGBA8(image);
  if (!frame) return null;

  const pixels = new Uint8ClampedArray(frame);
  let isOpaque = true;
  for (let start = 0; start < pixels.length; start += CHANNELS) {
    const alpha = pixels[start + ALPHA] ?? FULL;
    if (alpha === FULL) continue;
    isOpaque = false;
    for (let at = start; at < start + ALPHA; at++) {
      pixels[at] = FULL - alpha + ((pixels[at] ?? 0) * alpha) / FULL;
    }
    pixels[start + ALPHA] = FULL;
  }
  return isOpaque ? null : new Uint8Array(UPNG.encode([frame], image.width, image.height, 0));
}
