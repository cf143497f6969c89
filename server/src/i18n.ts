import { problemKey, readProblem } from '@mendlane/domain';
import { server as en } from '@mendlane/domain/locales/en/server';
import { createInstance, type TFunction } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en } };
export const LANGUAGES = Object.keys(resources);

const i18n = createInstance();
void i18n.init({
  resources,
  fallbackLng: 'en',
  initAsync: false,
  // Whatever writes HTML escapes whole sentences.
  interpolation: { escapeValue: false },
});

// i18next remembers every code that it is asked for, and a request can name any.
const closestTo = (language: string): string =>
  [language, ...language.split('-', 1)].find((code) => Object.hasOwn(resources, code)) ?? 'en';

/** The server has no language of its own: a route or a mail job takes its reader's, and passes it on. */
export const translator = (language = 'en'): TFunction => i18n.getFixedT(closestTo(language));

/** Operators read English, also where a shared rule finds the fault. */
export function inEnglish(fault: string): string {
  const parts = readProblem(fault);
  return parts ? translator('en')(problemKey(parts), parts.params) : fault;
}
