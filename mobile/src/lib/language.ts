import { chooseLanguage, languageFor, type Language } from '@mendlane/domain';
import i18next, { changeLanguage } from 'i18next';
import { createStore } from 'zustand';
import { loadTranslation } from '@/locales/load';
import { declareLanguage } from '@/platform/pageLanguage';
import { deviceLanguages } from '@/platform/region';
import { vault } from '@/platform/vault';

// In the vault, since the choice is the device's and outlasts a sign-out.
const CHOICE = 'language';

interface State {
  language: Language;
  /** Differs from `language` while its words have not loaded. */
  wanted: Language;
  /** Null while the app follows the device. */
  choice: Language | null;
  ready: boolean;
}

export const languageStore = createStore<State>(() => ({
  language: 'en',
  wanted: 'en',
  choice: null,
  ready: false,
}));

const languageOf = (choice: Language | null) => choice ?? chooseLanguage(deviceLanguages());

let latest = 0;

async function speak(choice: Language | null): Promise<boolean> {
  const turn = ++latest;
  const language = languageOf(choice);
  if (!i18next.hasResourceBundle(language, 'translation')) {
    i18next.addResourceBundle(language, 'translation', await loadTranslation(language));
  }
  if (turn !== latest) return false;
  if (language !== i18next.language) await changeLanguage(language);
  declareLanguage(language);
  languageStore.setState({ language, wanted: language, choice });
  return true;
}

/** Takes up the saved choice or the device's language. One that cannot load stops nothing. */
export async function restoreLanguage(): Promise<void> {
  const saved = await vault.getItem(CHOICE).catch(() => null);
  const choice = languageFor(saved ?? '') ?? null;
  await speak(choice).catch(() => languageStore.setState({ wanted: languageOf(choice), choice }));
  languageStore.setState({ ready: true });
}

export async function setLanguageChoice(choice: Language | null): Promise<void> {
  if (!(await speak(choice))) return;
  await (choice ? vault.setItem(CHOICE, choice) : vault.removeItem(CHOICE));
}

/** Hermes has no Intl.DisplayNames, so each translation brings these. English has none. */
export const translatedName = (list: 'countries' | 'currencies', code: string) =>
  i18next.getResource(i18next.language, 'translation', `regions.${list}.${code}`) as
    | string
    | undefined;
