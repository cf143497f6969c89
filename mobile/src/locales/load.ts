import type { Language } from '@mendlane/domain';

declare const require: {
  context: (...where: unknown[]) => (path: string) => Promise<{ default: object }>;
};

// Metro finds each language's file. In a browser each is a download of its own.
const translations = require.context('.', true, /\/translation\.ts$/, 'lazy');

export const loadTranslation = async (language: Language): Promise<object> =>
  (await translations(`./${language}/translation.ts`)).default;
