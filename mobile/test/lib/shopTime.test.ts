import '@/lib/i18n';
import { t } from 'i18next';
import { describeOpening } from '@/lib/discovery/shopFacts';
import { setLanguageChoice } from '@/lib/language';
import { ageInSentence, dayInSentence } from '@/lib/relativeTime';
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

test.each([
  ['es', 'invite.open.when', '2027-01-08T20:00Z', 'Vence mañana'],
  ['es', 'invite.open.when', '2027-01-11T20:00Z', 'Vence el lun'],
  ['es', 'repairs.updated', '2027-01-07T19:55Z', 'Actualizado hace 5 min'],
  ['de', 'repairs.updated', '2027-01-06T20:00Z', 'Aktualisiert gestern'],
  ['de', 'benchCard.due', '2027-01-20T20:00Z', 'Fällig am 20. Jan.'],
  ['pt-BR', 'repairs.updated', '2027-01-04T20:00Z', 'Atualizado seg.'],
  ['en', 'invite.open.when', '2027-01-08T20:00Z', 'Expires tomorrow'],
])('in %s, %s for %s is a whole sentence', async (language, key, when, sentence) => {
  const [then, now] = [new Date(when), new Date('2027-01-07T20:00Z')];
  await setLanguageChoice(language);
  const said = t(key, { ...dayInSentence(then, now), ...ageInSentence(then, now) });
  await setLanguageChoice('en');
  expect(plain(said)).toBe(sentence);
});
