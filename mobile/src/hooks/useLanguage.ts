import type { Language } from '@mendlane/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { languageStore, restoreLanguage } from '@/lib/language';
import { useDeviceLocales } from '@/platform/region';

export const useLanguage = (): Language => useStore(languageStore, ({ language }) => language);

/** Loads the language, and again whenever the device's changes. False until there is one. */
export function useLanguageLoaded(): boolean {
  const locales = useDeviceLocales();
  useEffect(() => {
    void restoreLanguage();
  }, [locales]);
  return useStore(languageStore, ({ ready }) => ready);
}
