import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editableMoney, LIMITS, parseMoney } from '../src';
import { inEnglish, SEEDED } from './support';

const MARKS = ['.', ','] as const;

test.each([
  ['JPY', '10000', 10000],
  ['JPY', '￥１０,０００', 10000],
  ['USD', '19.99', 1999],
  ['USD', ' $1,299.5 ', 129950],
  ['USD', '.5', 50],
  ['USD', '0', 0],
  ['EUR', '49,90', 4990],
  ['EUR', '49.90', 4990],
  ['EUR', '1.543,00', 154300],
  ['EUR', '1 543,00 eur', 154300],
  ['IDR', '99.999.999.999,99', 10 ** 13 - 1],
  ['VND', '10.000.000.000.000 ₫', 10 ** 13],
  ['CHF', '1’543.00', 154300],
  ['INR', '₹1,00,000', 10000000],
  ['INR', '₹१,२९९.५०', 129950],
  ['EGP', '\u200f١٬٢٩٩٫٥٠\u200f', 129950],
  ['KWD', '١٢٫٣٤٥', 12345],
  ['IRR', '۱،۵۰۰،۰۰۰', 150000000],
])('%s "%s" is %i minor units, whichever mark the typist uses', (currency, text, value) => {
  for (const mark of MARKS) expect(parseMoney(text, currency, mark)).toEqual({ ok: true, value });
});

test('KWD has three decimal places', () => {
  expect(parseMoney('12.345', 'KWD')).toEqual({ ok: true, value: 12345 });
});

test('the typist’s own thousands mark is read as one', () => {
  expect(parseMoney('1,543', 'USD', '.')).toEqual({ ok: true, value: 154300 });
  expect(parseMoney('1.543', 'EUR', ',')).toEqual({ ok: true, value: 154300 });
});

test.each([
  ['EUR', '1,2,3', 'in digits'],
  ['EUR', '', 'in digits'],
  ['EUR', '1e3', 'in digits'],
  ['EUR', '-5', 'negative'],
  ['EUR', '49€90', 'in digits'],
  ['EUR', '49⁹⁰', 'in digits'],
  ['EUR', '49 90', 'in digits'],
  ['EUR', "49'90", 'in digits'],
  ['USD', '$50 $100', 'in digits'],
  ['USD', '1.543', 'thousands or a fraction'],
  ['KWD', '12,345', 'thousands or a fraction'],
  ['USD', '0.999', '2 decimal places'],
  ['JPY', '10.5', 'no decimal places'],
  ['IDR', '100000000000.01', 'too large'],
  ['VND', '10000000000001', 'too large'],
])('%s "%s" is refused: %s', (currency, text, cause) => {
  expect(inEnglish(parseMoney(text, currency).problem)).toContain(cause);
});

test('saving an amount again changes nothing', () => {
  const roundTrips = fc.property(
    fc.integer({ min: 0, max: LIMITS.amountMinor }),
    fc.nat(13),
    fc.constantFrom('JPY', 'EUR', 'KWD'),
    fc.constantFrom(...MARKS),
    (large, shift, currency, mark) => {
      const value = Math.floor(large / 10 ** shift);
      expect(parseMoney(editableMoney(value, currency, mark), currency, mark)).toEqual({
        ok: true,
        value,
      });
    },
  );
  fc.assert(roundTrips, SEEDED);
});
