import { act, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import * as brands from '@/lib/booking/brands';
import '@/lib/i18n';
import { setLanguageChoice } from '@/lib/language';
import { en } from '@/locales/en';
import regions from '@/locales/ja/regions.json';
import { navigationRef } from '@/navigation/frontScreen';
import { inPseudoLanguage, plainTextFinder } from '../../../domain/test/pseudo-language';
import { settle } from './renderData';

// In the place of Japanese, whose dates have no Latin letters.
i18next.addResourceBundle('ja', 'translation', { ...inPseudoLanguage(en), regions });

const SPOKEN = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'placeholder'];

function textsIn(node): string[] {
  if (!node || typeof node === 'string') return [node ?? ''];
  if (Array.isArray(node)) return node.flatMap(textsIn);
  return [...SPOKEN.map((name) => node.props[name] ?? ''), ...textsIn(node.children)];
}

/** Redraws the app in a pseudo-language, and gives what comes from neither it nor `data`. */
export async function findUntranslated(data: unknown): Promise<string[]> {
  const route = navigationRef.getCurrentRoute()?.name;
  await act(() => setLanguageChoice('ja'));
  await settle();
  expect(navigationRef.getCurrentRoute()?.name).toBe(route);
  const texts = textsIn(screen.toJSON());
  screen.unmount();
  await setLanguageChoice(null);
  return plainTextFinder([data, brands, 'New York', 'English', 'help@mendlane.example'])(texts);
}
