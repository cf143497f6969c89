import punycode from 'punycode.js';
import { LIMITS } from './limits';
import { withoutHidden } from './text';

// RFC 5322's atom, but for "=?", which mail programs take for the start of an encoded word.
const ATOM = "(?:(?!=\\?)[a-z\\d!#$%&'*+/=?^_`{|}~-])+";
const DOMAIN = String.raw`(?:[a-z\d][a-z\d-]*\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)`;
const ADDRESS = new RegExp(String.raw`^${ATOM}(?:\.${ATOM})*@${DOMAIN}$`);
// Punycode would as gladly encode a stray quotation mark.
const READABLE_DOMAIN = /^[^@]*@[\p{L}\p{M}\p{N}.。-]+$/u;

/** An address as it is stored and compared: in lower case, with its domain in ASCII (xn--). */
export function tidyEmail(typed: string): string {
  const plain = withoutHidden(typed).normalize('NFKC').trim().replaceAll('’', "'");
  // Letter by letter, or a last Σ would become ς, which is another domain.
  const address = Array.from(plain, (letter) => letter.toLowerCase()).join('');
  const encodable = address.length <= LIMITS.emailChars && READABLE_DOMAIN.test(address);
  return encodable ? punycode.toASCII(address) : address;
}

export const isEmail = (tidied: string): boolean =>
  tidied.length <= LIMITS.emailChars && ADDRESS.test(tidied);

/** A stored address as people write it. Typed in again, it is always the same address. */
export function formatEmail(stored: string): string {
  try {
    const readable = punycode.toUnicode(stored);
    return tidyEmail(readable) === stored ? readable : stored;
  } catch {
    // It starts with xn-- and yet is no Punycode.
    return stored;
  }
}
