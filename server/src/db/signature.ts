const BITS = 512;

/**
 * A bit for every three characters in a row, as Postgres reads a bit string. A text can contain
 * another only if it has all of its bits, which is several times quicker to test.
 */
export function signatureOf(text: string): string {
  const bytes = Buffer.alloc(BITS / 8);
  for (let at = 2; at < text.length; at++) {
    const three =
      (text.charCodeAt(at - 2) * 131 + text.charCodeAt(at - 1)) * 131 + text.charCodeAt(at);
    const bit = Math.imul(three, 0x9e3779b1) >>> Math.clz32(BITS - 1);
    bytes[bit >> 3] = (bytes[bit >> 3] ?? 0) | (1 << (bit & 7));
  }
  return `x${bytes.toString('hex')}`;
}
