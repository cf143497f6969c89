import { expect, test } from 'vitest';
import type { Role } from '../../src';
import {
  matchesSearch,
  recordSearchText,
  searchTerms,
  type SearchedRecord,
} from '../../src/records/search';

const record = {
  reference: 'ML-7K42-Q9',
  customer: { name: 'Zoë O’Brien', phone: '+13125550136' },
  reachPhone: '+442079460958',
  shop: { name: 'Großmann Électronique' },
  device: { kind: 'smartphone', brand: 'Apple', model: 'iPhone 14', serial: '35 691303 564380 9' },
  issue: 'No Wi-Fi since the fall.\n画面が割れました。Σπασμένη οθόνη, 배터리',
  workDone: 'Reseated the antenna/flex. Замена стекла.',
  lines: [{ kind: 'part', description: 'USB-C port', amountMinor: 1900 }],
  addenda: [{ body: 'The gasket was recalled.' }],
  currency: 'USD',
  totalMinor: 139950,
  payments: [{ amountMinor: 8900 }],
} as SearchedRecord;

const finds = (typed: string, side: Role = 'customer') =>
  matchesSearch(recordSearchText(record, side), searchTerms(typed));

test.each([
  ...['', '  ', 'ML-7K42-Q9', 'ml7k42q9', 'ml 7k42 q9', '7K42–Q9', '#7k42'],
  ...['APPLE iphone', '14 phone', 'iphone14', 'ｉＰｈｏｎｅ', 'smartphone', 'i'],
  ...['356913035643809', '3569-1303-5643-809', '3569 1303 5643 80', '3809'],
  ...['grossmann electronique', 'wifi', 'wi fi', 'fall,antenna', 'flex', 'usb-c', 'usb c'],
  ...['画面', '割', 'ΟΘΟΝΗ', 'СТЕКЛ', '배터'],
])('“%s” finds the record', (typed) => {
  expect(finds(typed)).toBe(true);
});

test.each(['iphone battery', 'iphone 13', 'ML-7K42-Q8', '356913035643800', '電池', 'appleiphone'])(
  '“%s” does not',
  (typed) => {
    expect(finds(typed)).toBe(false);
  },
);

test('each side finds a record by the other’s name, and not by its own', () => {
  for (const typed of ["zoe o'brien", 'obrien', 'brien']) expect(finds(typed, 'staff')).toBe(true);
  expect(finds('zoe', 'customer')).toBe(false);
  expect(finds('grossmann', 'staff')).toBe(false);
});

test('punctuation is dropped, so nothing is a wildcard', () => {
  expect(searchTerms('100% a_b\\c ％ _')).toEqual([['100'], ['abc']]);
});

test.each([
  ...['1399.50', '$1,399.50', '1.399,50', '1 399,50 $', 'US$ 1399.5', '1’399', '1399 usd', '۱۳۹۹'],
  ...['19', '$19.00', 'apple 89', 'Gasket'],
])('both sides find it by “%s”', (typed) => {
  expect([finds(typed), finds(typed, 'staff')]).toEqual([true, true]);
});

test.each(['iphone 13', 'apple 8', '1399.51', '399.50', '$139', '13.03', '(212) 555-0136'])(
  'its amounts and numbers are no match for “%s”',
  (typed) => {
    expect(finds(typed, 'staff')).toBe(false);
  },
);

test.each([
  ['JPY', 12000, '¥12,000'],
  ['KWD', 12500, '12.500'],
  ['KWD', 12500, '12.5'],
  ['KWD', 500, '0.500'],
  ['INR', 10000000, '₹1,00,000.00'],
])('in %s, %d is found by “%s”', (currency, totalMinor, typed) => {
  const text = recordSearchText({ ...record, currency, totalMinor }, 'customer');
  expect(matchesSearch(text, searchTerms(typed))).toBe(true);
});

test.each([
  ...['(312) 555-0136', '+1 312 555 0136', '001 312 5550136', '312.555.0136', '555–0136', '0136'],
  ...['020 7946 0958', '+44 (0)20 7946 0958', '011 44 20 7946 0958', '020 79', '09 58', '٠٩٥٨'],
])('only staff find it by “%s”', (typed) => {
  expect([finds(typed), finds(typed, 'staff')]).toEqual([false, true]);
});
