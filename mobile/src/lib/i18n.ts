import '@/platform/pluralRules';
import i18next, { exists, t, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { en } from '@/locales/en';
import { firstWords } from '@/locales/firstWords';
import { region } from '@/platform/region';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Keys are typed, so one is missing only where it holds a list's value from a later server.
 * That reads as the list's `unknown` entry, or else as "Other".
 */
function neutralWords(key: string, defaultValue?: string, options?: object): unknown {
  const path = key.split('.');
  const gap = path.findIndex((_, end) => !exists(path.slice(0, end + 1).join('.')));
  path[gap] = 'unknown';
  return defaultValue ?? t([path.join('.') as ParseKeys, 'common.unknown'], { ...options });
}

// oxlint-disable-next-line import/no-named-as-default-member -- a named `use` reads as React's hook
void i18next.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  parseMissingKeyHandler: neutralWords,
  resources: { en: { translation: firstWords } },
  fallbackLng: 'en',
  interpolation: {
    // React never treats a string as markup.
    escapeValue: false,
    // Numbers in sentences follow the region.
    defaultVariables: { locale: region.locale },
  },
});
