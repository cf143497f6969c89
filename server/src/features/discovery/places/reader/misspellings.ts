import type { Db } from '../../../../db/database';
import { findDeadEnd, townsNamed } from '../queries';
import { mentionOf, type Mention } from './mentions';
import { isBreak, wordAfter, wordBefore, type Phrase, type Text } from './text';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const SPELLABLE = /^[a-z]{4,30}$/;
/** Each costs some hundreds of look-ups. */
const MOST_PHRASES = 2;

/**
 * The keys that are one dropped, added, changed or swapped letter away. `deadEnd` is a start that no
 * name has, so an edit after it would find nothing.
 */
function oneEditAway(key: string, deadEnd: string | undefined): string[] {
  const variants = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const [head, tail] = [key.slice(0, at), key.slice(at)];
    if (head === deadEnd) break;
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS)
      variants.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  variants.delete(key);
  return [...variants];
}

/** The phrases that stand where a name would. Those that name nothing as typed come first. */
function suspects(text: Text, found: Mention[]): Phrase[] {
  const closing = found.filter((mention) => isBreak(wordAfter(text, mention)));
  const names = text.phrases.filter(
    (phrase) =>
      SPELLABLE.test(phrase.key) &&
      isBreak(wordBefore(text, phrase)) &&
      (isBreak(wordAfter(text, phrase)) || closing.some(({ start }) => start === phrase.end)),
  );
  const unknown = names.filter(
    (name) => !found.some(({ start, end }) => start === name.start && end === name.end),
  );
  // Streets come first, and are seldom known.
  return unknown.length > 0 ? unknown.slice(-MOST_PHRASES) : names.slice(0, 1);
}

/** The towns that the text would name but for one slip. */
export async function findMisspellings(db: Db, text: Text, found: Mention[]): Promise<Mention[]> {
  const asTyped = new Set(found.filter(({ match }) => match === 'exact').map(({ key }) => key));
  const each = suspects(text, found).map(async (phrase) => {
    const variants = oneEditAway(phrase.key, await findDeadEnd(db, phrase.key));
    // "N Houston" is no slip for "Houston".
    const keys = variants.filter((key) => !asTyped.has(key));
    return (await townsNamed(db, { keys })).map((town) => mentionOf(phrase, town, 'mistyped'));
  });
  return (await Promise.all(each)).flat();
}
