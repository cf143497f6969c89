import { keyOf } from '../../src/features/discovery/places/fold';

/** The name, then one spelling for each key that it does not already give. */
export function distinctNames(name: string, others: string[]): string[] {
  const byKey = new Map(others.map((other) => [keyOf(other), other]));
  byKey.delete(keyOf(name));
  byKey.delete('');
  return [name, ...byKey.values()];
}

export const withoutUmlauts = (name: string): string =>
  name
    .normalize('NFD')
    .replace(/([aou])\u0308/gi, '$1e')
    .normalize('NFC');

/** People say "Stratford" for "Stratford-upon-Avon", and "Halle" for "Halle (Saale)". */
export const shortened = (name: string): string =>
  /^(.{4,}?)(?: \(| ?\/|[ -]\p{Ll})/u.exec(name)?.[1] ?? name;

const TITLE_SHARE = 0.04;
const FEWEST_WITH_TITLE = 5;
const wordsOf = (name: string) => name.split(/[ -]/);

/** A word that many of a country's areas share, such as "County" or "Provincia", is only a title. */
export function titleRemover(areas: string[][]): (name: string) => string {
  const counts = new Map<string, number>();
  const keys = areas.flatMap((names) => [...new Set(names.flatMap(wordsOf).map(keyOf))]);
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  const fewest = Math.max(FEWEST_WITH_TITLE, areas.length * TITLE_SHARE);
  const isOwn = (word: string) => (counts.get(keyOf(word)) ?? 0) < fewest && !/^\p{Ll}/u.test(word);
  return (name) => {
    const words = wordsOf(name);
    return words.slice(words.findIndex(isOwn), words.findLastIndex(isOwn) + 1).join(' ');
  };
}
