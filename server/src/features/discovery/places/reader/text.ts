import { hasDigit, isUnspaced, keyOfWords, placeWords } from '../fold';

const MOST_NAME_WORDS = 8;
const ENDS_LINE = /[,;|\n，、،]/;
// A name may run across these, as "Frankfurt (Oder)" does.
const ENDS_PART = /[/()（）]|\s[-–—]\s/;

export interface Word {
  folded: string;
  /** Which line of the address it is on. Commas end lines. */
  line: number;
  /** Words with no punctuation between them share a part. */
  part: number;
}

/** Positions count words, and `end` is the one after the last. */
export interface Span {
  start: number;
  end: number;
}

/** A run of words on one line, which may be a name or a code. */
export interface Phrase extends Span {
  words: string[];
  key: string;
}

export interface Text {
  words: Word[];
  phrases: Phrase[];
}

export function splitText(typed: string): Text {
  const words = typed
    .split(ENDS_LINE)
    .flatMap((whole, line) => whole.split(ENDS_PART).map((piece) => ({ piece, line })))
    .flatMap(({ piece, line }, part) =>
      placeWords(piece).map((folded) => ({ folded, line, part })),
    );

  const phrases = words.flatMap(({ line }, start) => {
    const rest = words
      .slice(start, start + MOST_NAME_WORDS)
      .filter((word) => word.line === line)
      .map(({ folded }) => folded);
    return rest.map((_, last) => {
      const run = rest.slice(0, last + 1);
      return { words: run, key: keyOfWords(run), start, end: start + run.length };
    });
  });
  return { words, phrases };
}

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const covers = (spans: Span[], at: number): boolean =>
  spans.some(({ start, end }) => start <= at && at < end);

export const lengthOf = ({ start, end }: Span): number => end - start;

const samePart = (word: Word | undefined, beside: Word | undefined) =>
  word?.part === beside?.part ? word?.folded : undefined;

/** Undefined where punctuation or the text's start comes first. */
export const wordBefore = ({ words }: Text, { start }: Pick<Span, 'start'>) =>
  samePart(words[start - 1], words[start]);

export const wordAfter = ({ words }: Text, { end }: Span) => samePart(words[end], words[end - 1]);

/** Whether no name could go on into this neighbour. */
export const isBreak = (word: string | undefined): boolean => word === undefined || hasDigit(word);

/** Addresses run from the door outwards, except in the unspaced scripts. */
export const isOutward = (span: Span, from: Phrase): boolean =>
  isUnspaced(from.key) ? span.end <= from.start : span.start >= from.end;
