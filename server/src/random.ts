import { randomInt } from 'node:crypto';

export const randomText = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');

export const randomDigits = (length: number): string => randomText('0123456789', length);
