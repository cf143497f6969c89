import { createRequire } from 'node:module';
import { createInstance } from 'i18next';

/** All that the app says in a language. */
export async function wordsIn(language: string): Promise<object> {
  const { shared } = await import(`../../domain/locales/${language}/shared.ts`);
  const app = createRequire(import.meta.url)(`../../mobile/src/locales/${language}/app.ts`);
  return { ...shared, ...app };
}

/** Looks a label up by its key, as the app does. */
export const labelsIn = async (lng: string) =>
  createInstance().init({
    lng,
    resources: {
      en: { translation: await wordsIn('en') },
      [lng]: { translation: await wordsIn(lng) },
    },
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });
