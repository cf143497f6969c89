// Writes what Hermes cannot work out for itself, from the Unicode CLDR data in Node.
import { writeFileSync } from 'node:fs';
import { LANGUAGES } from '@mendlane/domain';
import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';

function save(path: string, data: object): void {
  const file = new URL(`../mobile/src/locales/${path}`, import.meta.url);
  writeFileSync(file, `${JSON.stringify(data, null, 2)}\n`);
}

function namesIn(language: string, type: 'region' | 'currency', table: object) {
  const names = new Intl.DisplayNames(language, { type, fallback: 'none' });
  return Object.fromEntries(Object.keys(table).map((code) => [code, names.of(code)]));
}

for (const language of LANGUAGES.filter((code) => code !== 'en')) {
  save(`${language}/regions.json`, {
    countries: namesIn(language, 'region', countries),
    currencies: namesIn(language, 'currency', currencies),
  });
}

/** Its amounts have our digits and no right-to-left marks, so they can stand in any of our texts. */
const readsAnywhere = (locale: string) =>
  Intl.NumberFormat.supportedLocalesOf(locale).length > 0 &&
  /^\P{Cf}*1\P{Cf}*$/u.test((1).toLocaleString(locale, { style: 'currency', currency: 'EUR' }));

save(
  'spokenIn.json',
  Object.fromEntries(
    Object.entries(countries)
      .filter(([code, { languages }]) => languages[0] && readsAnywhere(`${languages[0]}-${code}`))
      .map(([code, { languages }]) => [code, languages.join(' ')]),
  ),
);
