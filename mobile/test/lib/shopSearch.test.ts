import '@/lib/i18n';
import { searchShops, type ShopSearch } from '@mendlane/domain';
import { meansShop } from '@/lib/discovery/bestMatch';
import { groupShops } from '@/lib/discovery/shopGroups';
import { aShop } from '../support/fixtures';

const origin = { lat: 40.7415, lng: -73.9903 };
const MONDAY_8_AM = new Date('2027-01-11T13:00:00Z');
const near = aShop({ name: 'Near', turnaroundDays: null });
const early = aShop({
  name: 'Early',
  lat: 40.8,
  hours: { ...near.hours, mon: [['07:00', '12:00']], sat: [], sun: [] },
});
const quick = aShop({ name: 'Quick', lat: 40.9, turnaroundDays: 9, measuredTurnaroundHours: 5 });
const far = aShop({ name: 'Far', lat: 42 });

test.each<[ShopSearch, string]>([
  [{}, 'Near Early Quick Far'],
  [{ openNow: true }, 'Early'],
  [{ openWeekends: true }, 'Near Quick Far'],
  [{ withinKm: 10 }, 'Near Early'],
  [{ sort: 'soonest' }, 'Early Near Quick'],
  [{ sort: 'quickest' }, 'Quick Early Near'],
])('saved shops searched with %j are %s', (search, names) => {
  const found = searchShops([far, quick, early, near], { ...origin, ...search }, MONDAY_8_AM);
  expect(found.map(({ name }) => name).join(' ')).toBe(names);
});

test('a shop chosen on the map leads the list once, loaded or not', () => {
  for (const loaded of [
    [near, far],
    [near, quick, far],
  ]) {
    const groups = groupShops(loaded, { origin, withinKm: undefined, selected: quick });
    expect(groups.map(({ items }) => items)).toEqual([[quick], [near], [far]]);
  }
});

test.each([
  ['berlin', false],
  ['Berlin ph', true],
])('“%s” means the shop: %s', (text, expected) => {
  const places = [{ ...origin, label: 'Berlin, Germany', country: 'DE' }];
  const shops = [aShop({ name: 'Berlin Phones' })];
  expect(meansShop(text, { shops, places, postcodesMissing: false })).toBe(expected);
});
