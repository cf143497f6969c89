import { changeOf, conflictsOf, rebase } from '@/lib/edits';
import { changesOf, draftIn, editedRows, typedInto } from '@/lib/shop/priceDraft';
import { toPriceRows } from '@/lib/shop/priceRows';
import { SHOP_EDITS } from '@/lib/shop/shopEdits';
import { aShop } from '../support/fixtures';

const base = aShop({ deviceKinds: ['smartphone', 'laptop'] });
const edit = (changes: object) => ({ base, mine: { ...base, ...changes } });
const hours = (days: object) => ({ hours: { ...base.hours, ...days } });
const LATE = [['11:00', '21:00']];

test('a list in another order is no change', () => {
  expect(changeOf(SHOP_EDITS, edit({ deviceKinds: ['laptop', 'smartphone'] }))).toBeNull();
});

test('a new address goes with its pin, time zone and currency, and nothing else', () => {
  const { addressText, country, lat, lng, timezone, currency } = base;
  const expected = { addressText, country, lat, lng, timezone, currency };
  expect(changeOf(SHOP_EDITS, edit({ addressText: '1 New St' }))).toEqual({
    ...expected,
    addressText: '1 New St',
    expected,
  });
});

test('weekdays merge, and only one that both changed differently is a conflict', () => {
  const mine = edit(hours({ mon: LATE, tue: LATE, wed: LATE }));
  const theirs = { ...base, ...hours({ tue: LATE, wed: [], thu: [] }) };
  expect(conflictsOf(SHOP_EDITS, mine, theirs)).toEqual(['hours.wed']);
  expect(changeOf(SHOP_EDITS, rebase(SHOP_EDITS, mine, theirs, ['hours.wed']))).toEqual({
    ...hours({ mon: LATE, tue: LATE, wed: [], thu: [] }),
    expected: { hours: theirs.hours },
  });
});

test('kinds that each added or removed are all kept so', () => {
  const mine = edit({ deviceKinds: ['laptop', 'tablet'] });
  const theirs = aShop({ deviceKinds: ['smartphone', 'laptop', 'console'] });
  expect(conflictsOf(SHOP_EDITS, mine, theirs)).toEqual([]);
  expect(rebase(SHOP_EDITS, mine, theirs).mine.deviceKinds).toEqual([
    'console',
    'laptop',
    'tablet',
  ]);
});

describe('a draft of prices', () => {
  const at = (fromMinor: number) =>
    ({ kind: 'laptop', service: 'screen', model: null, fromMinor, minutes: null }) as const;
  const [row] = toPriceRows([at(9900)]);

  test('shows another device’s price once its own change is taken back', () => {
    const shown = (typed: string) =>
      editedRows(toPriceRows([at(12_000)]), typedInto(row, 'fromMinor', typed, 'USD'), 'USD');
    expect(shown('98')).toMatchObject([{ price: at(9800), state: 'changed' }]);
    expect(shown('99')).toMatchObject([{ price: at(12_000) }]);
  });

  test('keeps its figures when the currency is changed elsewhere', () => {
    const entries = typedInto(row, 'fromMinor', '120', 'USD');
    expect(changesOf(draftIn('JPY', { currency: 'USD', entries }))).toEqual([
      { from: at(99), to: at(120) },
    ]);
  });
});
