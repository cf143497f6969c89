import type { SearchTerm } from '@mendlane/domain/records/search';

const BITS = 512;

/** One for every three characters in a row. Points are skipped, so an amount's spellings share some. */
function bitsOf(whole: string): number[] {
  const text = whole.replaceAll('.', '');
  const bits = [];
  for (let at = 2; at < text.length; at++) {
    const three =
      (text.charCodeAt(at - 2) * 131 + text.charCodeAt(at - 1)) * 131 + text.charCodeAt(at);
    bits.push(Math.imul(three, 0x9e3779b1) >>> Math.clz32(BITS - 1));
  }
  return bits;
}

function toBitString(bits: number[]): string {
  const bytes = Buffer.alloc(BITS / 8);
  for (const bit of bits) bytes[bit >> 3] = (bytes[bit >> 3] ?? 0) | (1 << (bit & 7));
  return `x${bytes.toString('hex')}`;
}

/** A text can contain another only if its signature has all of the other's bits. */
export const signatureOf = (text: string): string => toBitString(bitsOf(text));

const sharedBits = (term: SearchTerm): number[] =>
  term.map(bitsOf).reduce((shared, bits) => shared.filter((bit) => bits.includes(bit)));

/** The bits that every match has, so that one test a row stands in for reading it once a term. */
export const searchSignature = (terms: SearchTerm[]): string =>
  toBitString(terms.flatMap(sharedBits));
