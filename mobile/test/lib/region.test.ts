// Each case loads the app's modules afresh, and this one's stand-in can load only once.
jest.mock('@/platform/vault', () => ({ vault: { setItem: jest.fn() } }));

test.each([
  ['en-DE', 'en', '89,00 € | 5 km | 15:30 | Monday, 1 March | 1.250 reviews'],
  ['de-DE', 'en', '89,00 € | 5 km | 15:30 | Monday, 1 March | 1.250 reviews'],
  ['de-US', 'de', '€89.00 | 3 mi | 3:30 PM | Montag, 1. März | 1,250 '],
  ['en-US', 'de', '€89.00 | 3 mi | 3:30 PM | Montag, 1. März | 1,250 '],
  ['pt-BR', 'pt-BR', '€ 89,00 | 5 km | 15:30 | segunda-feira, 1 de março | 1.250 '],
])('a device set to %s, reading %s, shows %s', async (languageTag, language, expected) => {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageTag, regionCode: languageTag.slice(-2) }],
    getCalendars: () => [{}],
  }));
  const { formatClock, formatDate } = jest.requireActual('@/lib/dates');
  await jest.requireActual('@/lib/language').setLanguageChoice(language);
  const shown = [
    jest.requireActual('@/lib/money').formatMoney(8900, 'EUR'),
    jest.requireActual('@/lib/discovery/distance').formatRadius(5),
    formatClock('15:30'),
    formatDate('2027-03-01', 'longDate'),
    jest.requireActual('i18next').t('rating.reviews', { count: 1250 }),
  ];
  expect(shown.join(' | ').replace(/\s/g, ' ')).toContain(expected);
});
