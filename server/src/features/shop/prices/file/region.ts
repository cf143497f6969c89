import type { DecimalMark } from '@mendlane/domain';

/** What Excel saves a plain CSV in, where that is not Windows-1252. */
const CODE_PAGES = Object.entries({
  shift_jis: ['JP'],
  'euc-kr': ['KR'],
  gbk: ['CN'],
  big5: ['TW', 'HK'],
  'windows-1250': ['PL', 'CZ', 'SK', 'HU', 'RO', 'HR', 'SI'],
  'windows-1251': ['RU', 'UA', 'BY', 'BG'],
  'windows-1253': ['GR'],
  'windows-1254': ['TR'],
});

/** How spreadsheets are set up in a country. */
export function regionOf(country: string) {
  const locale = new Intl.Locale(`und-${country}`).maximize().baseName;
  const mark: DecimalMark = (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
  const [codePage = 'windows-1252'] = CODE_PAGES.find(([, used]) => used.includes(country)) ?? [];
  return { locale, mark, codePage };
}
