import { foldText } from '@mendlane/domain';

// A comma between digits is a decimal mark, as in "1,5 m cable".
const phrasesOf = (text: string): string[] =>
  text
    .split(/,(?!\d)/)
    .map((phrase) => phrase.trim())
    .filter(Boolean);

const same = (a: string, b: string) => foldText(a) === foldText(b);

export const hasPhrase = (text: string, phrase: string): boolean =>
  phrasesOf(text).some((other) => same(other, phrase));

/** Adds a phrase to a comma-separated text, or takes it out. */
export function togglePhrase(text: string, phrase: string): string {
  const others = phrasesOf(text).filter((other) => !same(other, phrase));
  return (hasPhrase(text, phrase) ? others : [...others, phrase]).join(', ');
}

/** Adds a sentence to the end of a text, or takes it out. */
export const toggleSentence = (text: string, sentence: string): string =>
  (text.includes(sentence) ? text.split(sentence) : [text, sentence])
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
