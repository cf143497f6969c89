import { describe, expect, test } from 'vitest';
import { priceFor, repeatedPrices, sameFigureIn, type Price } from '../../src';

const row = (model: string | null, fromMinor = 100, rest = {}): Price => ({
  kind: 'smartphone',
  service: 'screen',
  model,
  fromMinor,
  minutes: null,
  ...rest,
});
const ask = (prices: Price[], model?: string, brand?: string) =>
  priceFor(prices, { kind: 'smartphone', service: 'screen', model, brand });

describe('a customer’s model', () => {
  test.each([
    ['iPhone 13', 'IPHONE13'],
    ['iPhone 13', 'Apple i-Phone 13'],
    ['iPhone 13', 'ｉＰｈｏｎｅ™ １３'],
    ['iPad Pro 11"', 'ipad pro (11)'],
    ['Samsung Galaxy S23+', 'galaxy s23 plus'],
    ['OnePlus 12', 'One Plus 12'],
    ['Asus Vivobook 15', 'VivoBook 15'],
  ])('%s is %s, on either side', (a, b) => {
    expect(ask([row(null), row(a, 900)], b)?.model).toBe(a);
    expect(ask([row(null), row(b, 900)], a)?.model).toBe(b);
    expect(repeatedPrices([row(a), row(b)])).toMatchObject([{ index: 1 }]);
  });

  test.each([
    ['iPhone 13', 'iPhone 13 Pro'],
    ['Galaxy S23', 'Galaxy S23+'],
    ['OnePlus 12', 'Xiaomi 12'],
    ['Oppo A54', 'Samsung A54'],
  ])('%s is not %s, so the price for any model applies, or none', (a, b) => {
    expect(ask([row(a), row(null, 900)], b)).toEqual(row(null, 900));
    expect(ask([row(b)], a)).toBeNull();
    expect(repeatedPrices([row(a), row(b)])).toEqual([]);
  });

  test('goes with the brand of a booking, known or not', () => {
    const prices = [row('Xiaomi 12'), row('OnePlus 12', 200), row('Doro 8100', 300)];
    expect(ask(prices, '12', 'OnePlus')?.model).toBe('OnePlus 12');
    expect(ask(prices, '8100', 'Doro')?.model).toBe('Doro 8100');
    expect(ask(prices, '12', 'Realme')).toBeNull();
  });
});

test('with no model, the lowest price of that kind and service applies', () => {
  const others = [row(null, 1, { kind: 'tablet' }), row(null, 1, { service: 'battery' })];
  expect(ask([...others, row(null, 300), row('Pixel 7', 200)])).toEqual(row('Pixel 7', 200));
  expect(ask(others)).toBeNull();
});

test('a figure stays the same across currencies with other decimals', () => {
  expect(sameFigureIn(8950, 'USD', 'JPY')).toBe(90);
  expect(sameFigureIn(12_800, 'JPY', 'EUR')).toBe(1_280_000);
  expect(sameFigureIn(8950, 'USD', 'KWD')).toBe(89_500);
});
