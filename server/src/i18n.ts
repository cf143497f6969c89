import {
  chooseLanguage,
  LANGUAGES,
  problemKey,
  readProblem,
  type DeviceKind,
  type Language,
  type SERVICES,
} from '@mendlane/domain';
import type { server as en } from '@mendlane/domain/locales/en/server';
import { createInstance, type TFunction } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Omit<typeof en, 'otherNames'> };
  }
}

async function wordsOf(language: Language) {
  // The build bundles every file that this path can name.
  const { server } = (await import(`../../domain/locales/${language}/server.ts`)) as {
    server: object;
  };
  return [language, { translation: server }] as const;
}

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(await Promise.all(LANGUAGES.map(wordsOf))),
  fallbackLng: 'en',
  initAsync: false,
  // Whatever writes HTML escapes whole sentences.
  interpolation: { escapeValue: false },
});

// Not `getFixedT`, whose functions copy all of i18next's options for each sentence.
const translators = Object.fromEntries(
  LANGUAGES.map((lng) => [lng, i18n.cloneInstance({ lng }).t]),
) as Record<Language, TFunction>;

/** The server has no language of its own: a route or a mail job takes its reader's, and passes it on. */
export const translator = (...wanted: (string | null | undefined)[]): TFunction =>
  translators[chooseLanguage(wanted)];

/** Operators read English, also where a shared rule finds the fault. */
export function inEnglish(fault: string): string {
  const parts = readProblem(fault);
  return parts ? translator('en')(problemKey(parts), parts.params) : fault;
}

const otherNames = (language: Language, path: string) =>
  (i18n.getResource(language, 'translation', `otherNames.${path}`) ?? []) as string[];

/** All that a search or a price file may call a device kind in one language. */
export const kindNames = (language: Language, kind: DeviceKind): string[] => [
  translator(language)(`deviceKinds.${kind}`),
  ...otherNames(language, `kinds.${kind}`),
];

export const serviceNames = (language: Language, service: (typeof SERVICES)[number]): string[] => [
  translator(language)(`services.${service}`),
  ...otherNames(language, `services.${service}`),
];
