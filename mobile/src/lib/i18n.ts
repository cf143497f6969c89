// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; problems: Record<string, string> };
  }
}

// eslint-disable-next-line import/no-named-as-default-member -- a named `use` reads as React's hook
void i18next.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en } },
  // React never treats a string as markup.
  interpolation: { escapeValue: false },
});
