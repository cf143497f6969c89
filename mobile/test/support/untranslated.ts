import { act, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import * as brands from '@/lib/booking/brands';
import '@/lib/i18n';
import { setLanguageChoice } from '@/lib/language';
import { en } from '@/locales/en';
import regions from '@/locales/ja/regions.json';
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
  await act(() => setLanguageChoice('ja'));
  await settle();
  const texts = textsIn(screen.toJSON());
  await act(() => setLanguageChoice(null));
  await settle();
  return plainTextFinder([data, brands, 'New York', 'English', 'help@mendlane.example'])(texts);
}
