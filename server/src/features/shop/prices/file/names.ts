import { DEVICE_KINDS, LANGUAGES, SERVICES, squashModel, type Language } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { kindNames, serviceNames, translator } from '../../../../i18n';

/** Finds a code by itself or by any of its names in any language, whatever the case or spacing. */
function finder<Code extends string>(
  codes: readonly Code[],
  namesOf: (code: Code, t: TFunction, language: Language) => readonly string[],
) {
  const byName = new Map<string, Code>();
  // Where two languages share a word, the one listed first decides what it means.
  for (const language of LANGUAGES.toReversed()) {
    for (const code of codes) {
      const names = [code, ...namesOf(code, translator(language), language)];
      for (const name of names) byName.set(squashModel(name), code);
    }
  }
  return (name: string): Code | undefined => byName.get(squashModel(name));
}

export const kindNamed = finder(DEVICE_KINDS, (kind, _t, language) => kindNames(language, kind));

export const serviceNamed = finder(SERVICES, (service, _t, language) =>
  serviceNames(language, service),
);

const COLUMNS = ['kind', 'service', 'brand', 'model', 'price', 'currency', 'minutes'] as const;

/** The API's own field is a heading too, over amounts in minor units. */
export type Column = (typeof COLUMNS)[number] | 'fromMinor';

export const columnNamed = finder<Column>([...COLUMNS, 'fromMinor'], (column, t) =>
  column === 'fromMinor' ? [] : t('priceFile.columns', { returnObjects: true })[column],
);

export const UNIT_MINUTES = { minute: 1, hour: 60, day: 24 * 60 } as const;

const partsOf = (type: string, format: Intl.NumberFormat) =>
  [1, 2, 5]
    .flatMap((count) => format.formatToParts(count))
    .flatMap((part) => (part.type === type ? part.value : []));

export const timeUnitNamed = finder(['minute', 'hour', 'day'], (unit, _t, language) =>
  // British English has the short plurals, "mins" and "hrs".
  [language, 'en-GB'].flatMap((locale) =>
    (['long', 'short', 'narrow'] as const).flatMap((unitDisplay) =>
      partsOf('unit', new Intl.NumberFormat(locale, { style: 'unit', unit, unitDisplay })),
    ),
  ),
);

/** What stands for a currency beside an amount: its code, signs and names. */
export const currencyNames = (currency: string, locale: string): string[] =>
  [locale, ...LANGUAGES, 'en-001'].flatMap((reader) =>
    (['code', 'symbol', 'narrowSymbol', 'name'] as const).flatMap((currencyDisplay) =>
      partsOf(
        'currency',
        new Intl.NumberFormat(reader, { style: 'currency', currency, currencyDisplay }),
      ),
    ),
  );
