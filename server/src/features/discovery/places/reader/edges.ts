// "London" is a town in "5 Mill Lane, London" and none in "5 London Road". What tells them apart is
// not a list of words for "road" but that the second runs on into words that nothing explains.
import { hasDigit, isUnspaced } from '../fold';
import { writesCodeFirst } from '../postcode-formats';
import { covers, isBreak, wordAfter, wordBefore, type Phrase, type Span, type Text } from './text';

const isHouseNumber = (word: string) => /^\d{1,5}[a-z]?$/.test(word);

/** As in "Rue de Lyon" and "10 Broadway", but not "Zeil 1 Frankfurt" or "г. Москва". */
function nameStartsOpen(text: Text, name: Phrase): boolean {
  const before = wordBefore(text, name);
  if (before === undefined) return false;
  const leads = wordBefore(text, { start: name.start - 1 }) === undefined;
  return hasDigit(before) ? leads && isHouseNumber(before) : !leads || before.length > 1;
}

/** As in "London Road" and "Alcalá 5, Madrid", but not "Dublin 2". */
function nameEndsOpen(text: Text, name: Phrase): boolean {
  const after = wordAfter(text, name);
  if (after === undefined) return false;
  const onStreetLine = text.words[name.start]?.line === 0 && name.end + 1 < text.words.length;
  return !hasDigit(after) || (onStreetLine && isHouseNumber(after));
}

export interface Edges {
  startsOpen: boolean;
  endsOpen: boolean;
}

/** Where a name runs on into a word that is not among the explained ones. */
export function edgesOf(text: Text, name: Phrase, explained: Span[]): Edges {
  const spaced = !isUnspaced(name.key);
  return {
    startsOpen: spaced && !covers(explained, name.start - 1) && nameStartsOpen(text, name),
    endsOpen: spaced && !covers(explained, name.end) && nameEndsOpen(text, name),
  };
}

export const countOpen = (edges: Edges): number =>
  Number(edges.startsOpen) + Number(edges.endsOpen);

/** As in "10001 Main St", which no code leads where codes come after the town. */
export function numbersHouse(text: Text, code: Phrase, country: string): boolean {
  return (
    !writesCodeFirst(country) &&
    isHouseNumber(code.key) &&
    !isBreak(wordAfter(text, code)) &&
    isBreak(wordBefore(text, code))
  );
}

/** As in "Unit E4, Ariel Way": a word leads into it, and more of the street follows. */
function numbersUnit(text: Text, code: Phrase, explained: Span[]): boolean {
  return (
    !isBreak(wordBefore(text, code)) &&
    text.words.some(
      ({ folded }, at) => at >= code.end && !hasDigit(folded) && !covers(explained, at),
    )
  );
}

/** Whether a name or a code is set off from the words that nothing explains. */
export function standsApart(text: Text, phrase: Phrase, country: string, explained: Span[]) {
  if (!hasDigit(phrase.key)) return countOpen(edgesOf(text, phrase, explained)) === 0;
  const besideName =
    (wordBefore(text, phrase) !== undefined && covers(explained, phrase.start - 1)) ||
    (wordAfter(text, phrase) !== undefined && covers(explained, phrase.end));
  return (
    besideName || !(numbersHouse(text, phrase, country) || numbersUnit(text, phrase, explained))
  );
}
