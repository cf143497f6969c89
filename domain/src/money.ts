import { LIMITS } from './limits';
import { problem, unparsed, type Parsed } from './problem';
import { tidyNumber } from './text';

export type DecimalMark = '.' | ',';

// ISO 4217 rather than Intl, whose digits differ between engines and would rescale stored amounts.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function currencyDecimals(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export const toMajorUnits = (minor: number, currency: string): number =>
  minor / 10 ** currencyDecimals(currency);

/** An amount as a field shows it for editing; `parseMoney` reads it back unchanged. */
export const editableMoney = (minor: number, currency: string, mark: DecimalMark = '.'): string =>
  toMajorUnits(minor, currency).toFixed(currencyDecimals(currency)).replace('.', mark);

// Signs and gaps are dropped only where they mean nothing, or "49€90" would be read as 4,990.
const OUTER_SIGNS = /^[$¢-¥\u20a0-\u20bf]|[$¢-¥\u20a0-\u20bf]$/g;
const THOUSANDS_GAPS = /[\s'’\u066c](?=\d{3}(?!\d))/g;
const ARABIC_DECIMAL_MARK = '\u066b';
const ARABIC_COMMA = '\u060c';
// As plain digits, the raised cents of "49⁹⁰" would join the whole.
const RAISED_DIGIT = /[¹²³⁰⁴-⁹₀-₉]/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
// Groups of two allow for lakhs, as in 1,00,000.
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads a typed amount as minor units, with either decimal mark. The typist's own mark only
 * settles text like "1.543", which could be a fraction or thousands.
 */
export function parseMoney(
  text: string,
  currency: string,
  mark: DecimalMark = '.',
): Parsed<number> {
  const typed = tidyNumber(text)
    .toUpperCase()
    .replace(currency, '')
    .replaceAll(ARABIC_DECIMAL_MARK, mark)
    .replaceAll(ARABIC_COMMA, ',');
  const amount = typed.trim().replace(OUTER_SIGNS, '').trim().replace(THOUSANDS_GAPS, '');
  if (/^[-−]/.test(amount)) return unparsed('amount_negative');

  const decimals = currencyDecimals(currency);
  const ungrouped = /\d/.test(amount) ? UNGROUPED.exec(amount) : null;
  let grouped = GROUPED.exec(amount);
  if (ungrouped && grouped) {
    const meansFraction = decimals > 0 && grouped[2] === mark;
    if (meansFraction !== (decimals === 3)) {
      return unparsed(problem('amount_ambiguous', { amount }));
    }
    if (meansFraction) grouped = null;
  }

  const [whole, fraction = ''] = grouped
    ? [grouped[1], grouped[3]]
    : [ungrouped?.[1], ungrouped?.[2]];
  if (whole === undefined || RAISED_DIGIT.test(text)) {
    return unparsed(problem('amount_format', { example: editableMoney(4990, currency, mark) }));
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    if (decimals === 0) return unparsed(problem('no_decimals', { currency }));
    return unparsed(problem('too_many_decimals', { currency, count: decimals }));
  }
  const minor = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  return minor > LIMITS.amountMinor ? unparsed('amount_too_large') : { ok: true, value: minor };
}
