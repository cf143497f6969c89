import {
  foldText,
  parseMoney,
  problem,
  tidyNumber,
  unparsed,
  type DecimalMark,
  type Parsed,
} from '@mendlane/domain';
import { isCurrency } from '../../../discovery/places/countries';
import { currencyNames, timeUnitNamed, UNIT_MINUTES } from './names';

const SIGNED_AMOUNT = /^([\p{L}\p{Sc}][\p{L}\p{Sc} ]*)?(.*?)([\p{L}\p{Sc}][\p{L}\p{Sc} .]*)?$/u;
const SHIFT_JIS_YEN = /^\\/;
// As in "89,-".
const NO_CENTS = /[.,][-–]+$/;

/** The mark that a file's amounts show to be decimal, as "89,50" does and "1,299" does not. */
export function decimalMarkOf(amounts: string[]): DecimalMark | undefined {
  const marks = new Set(amounts.flatMap((amount) => /[.,](?=\d\d?\D*$)/.exec(amount) ?? []));
  return marks.size === 1 ? (marks.has(',') ? ',' : '.') : undefined;
}

export function moneyReader(currency: string, locale: string, mark: DecimalMark) {
  const plain = (sign: string) => foldText(sign).replace(/[ .]/g, '');
  const names = new Set(['', ...currencyNames(currency, locale).map(plain)]);
  const isOurs = (sign: string) => names.has(plain(sign));
  const isForeign = (sign: string) =>
    !isOurs(sign) && (/\p{Sc}/u.test(sign) || isCurrency(sign.trim().toUpperCase()));

  /** `labels` are what a heading or another cell says of the amount. */
  return (cell: string, labels: string[]): Parsed<number> => {
    const [, before = '', figure = '', after = ''] =
      SIGNED_AMOUNT.exec(cell.replace(SHIFT_JIS_YEN, '¥')) ?? [];
    const foreign = [before, after].some(isForeign) ? cell : labels.find(isForeign);
    if (foreign) return unparsed(problem('price_file_currency', { value: foreign, currency }));
    const amount = isOurs(before) && isOurs(after) ? figure.trim().replace(NO_CENTS, '') : cell;
    return parseMoney(amount, currency, mark);
  };
}

const THOUSANDS_MARK = /(?<=^[1-9]\d?)[.,\s'’](?=\d{3}(?:[.,]0+)?$)/;
const TIME_PART = /(\d+(?:[.,]\d+)?)\s*([\p{L}.]*)\s*/guy;

/** Reads "45", "45 min", "1.5 hours" and "1 h 30 min". A bare number is in the heading's unit. */
export function readMinutes(cell: string, headingUnit: string): Parsed<number | null> {
  if (cell === '') return { ok: true, value: null };
  const usual = headingUnit ? timeUnitNamed(headingUnit) : 'minute';
  const text = usual === 'minute' ? tidyNumber(cell).replace(THOUSANDS_MARK, '') : tidyNumber(cell);
  const parts = [...text.matchAll(TIME_PART)];
  const minutes = parts.reduce((sum, [, count = '', name]) => {
    const unit = name ? timeUnitNamed(name) : parts.length === 1 && usual;
    return unit ? sum + Number(count.replace(',', '.')) * UNIT_MINUTES[unit] : NaN;
  }, 0);
  // A bare "1.5" is more likely hours than minutes.
  const isClear =
    usual === 'minute' && !/\p{L}/u.test(text) ? Number.isInteger(minutes) : minutes >= 0;
  return parts.map(([part]) => part).join('') === text && isClear
    ? { ok: true, value: Math.round(minutes) }
    : unparsed(problem('price_file_time', { value: cell }));
}
