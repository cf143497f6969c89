import '@/lib/i18n';
import { describeOpening } from '@/lib/discovery/shopFacts';
import { setLanguageChoice } from '@/lib/language';
import { formatSlot } from '@/lib/shopTime';
import { aShop } from '../support/fixtures';

jest.mock('@/platform/region', () => ({
  region: { locale: 'en-US', timezone: 'America/Los_Angeles' },
}));

const plain = (text: string) => text.replace(/\s/g, ' ');

test('a slot is shown in shop time, and named so when the phone’s time differs', () => {
  expect(plain(formatSlot('2027-01-31T20:00:00Z', 'Pacific/Auckland'))).toBe(
    'Mon, Feb 1, 9:00 AM shop time',
  );
  expect(plain(formatSlot('2027-01-31T20:00:00Z', 'America/Tijuana'))).toBe(
    'Sun, Jan 31, 12:00 PM',
  );
});

test.each([
  ['2027-01-07T13:00Z', 'Opens 9 AM shop time'],
  ['2027-01-07T15:00Z', 'Open until 5 PM shop time'],
  ['2027-01-07T21:20Z', 'Closes in 40 min'],
  ['2027-01-07T22:00Z', 'Opens tomorrow 9 AM shop time'],
])('at %s a nine-to-five shop in New York says “%s”', (now, label) => {
  expect(plain(describeOpening(aShop(), new Date(now)).label)).toBe(label);
});

test.each([
  ['2027-01-07T13:00Z', /^Abre a las 9 /],
  ['2027-01-08T03:00Z', /^Abre mañana a la 1 /],
  ['2027-01-09T20:00Z', /^Abre el jue a las 9 /],
])('at %s the Spanish agrees with the day and the hour', async (now, label) => {
  const week = Object.fromEntries(Object.keys(aShop().hours).map((day) => [day, []]));
  const hours = { ...week, thu: [['09:00', '17:00']], fri: [['13:00', '17:00']] };
  await setLanguageChoice('es');
  const opening = describeOpening(aShop({ hours, timezone: 'America/Tijuana' }), new Date(now));
  await setLanguageChoice('en');
  expect(plain(opening.label)).toMatch(label);
});
