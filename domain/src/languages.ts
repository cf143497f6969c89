/** Each by its own name. A line here adds the language whose locale folders bear its code. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as [Language, ...Language[]];

/** "pt" of "pt-BR". */
export const baseLanguage = (tag: string): string => tag.toLowerCase().replace(/[-_].*/s, '');

/** Ours for a BCP 47 tag, whatever its region: de-AT reads `de`, and pt-PT reads `pt-BR`. */
export const languageFor = (tag: string): Language | undefined =>
  LANGUAGES.find((code) => code.toLowerCase() === tag.toLowerCase()) ??
  LANGUAGES.find((code) => baseLanguage(code) === baseLanguage(tag));

/** The first of someone's languages that we have, or else English. */
export const chooseLanguage = (tags: readonly (string | null | undefined)[]): Language =>
  tags.map((tag) => languageFor(tag ?? '')).find(Boolean) ?? 'en';
