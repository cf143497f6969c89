import { baseLanguage } from '@mendlane/domain';
import spokenIn from '@/locales/spokenIn.json';

const SPOKEN_IN: Partial<Record<string, string>> = spokenIn;

/** Intl knows a region's ways only under its own languages, so English in Germany gives de-DE. */
export function regionalLocale(tag: string, country: string | null): string {
  const spoken = SPOKEN_IN[country ?? '']?.split(' ') ?? [];
  const [main] = spoken;
  return country && main && !spoken.includes(baseLanguage(tag)) ? `${main}-${country}` : tag;
}
