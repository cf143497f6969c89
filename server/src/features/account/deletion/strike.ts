import { foldText } from '@mendlane/domain';
import { isEverydayWord } from './everyday-names';
import { readsAsFullName, readsAsName, type Span } from './reads-as-name';
import {
  emailSpellings,
  fullNames,
  fullNameSpelling,
  nameParts,
  phoneSpellings,
  runTogether,
  serialSpellings,
} from './spellings';

export const STRUCK = '[removed]';

/** All that a person has been known by. */
export interface Identifiers {
  email: string;
  names: string[];
  phones: string[];
  serials: string[];
}

/** Finds patterns in the folded text, and gives their places in the text as it was typed. */
function finderIn(text: string) {
  let folded = '';
  const origins: Span[] = [];
  let start = 0;
  for (const letter of text) {
    const plain = letter <= '~' ? letter.toLowerCase() : foldText(`|${letter}|`).slice(1, -1);
    const span: Span = [start, (start += letter.length)];
    folded += plain;
    while (origins.length < folded.length) origins.push(span);
  }
  return (pattern: RegExp): Span[] =>
    [...folded.matchAll(pattern)].map(({ index, 0: match }) => [
      origins[index]?.[0] ?? 0,
      origins[index + match.length - 1]?.[1] ?? 0,
    ]);
}

function strikeSpans(text: string, spans: Span[]): string {
  let kept = '';
  let from = 0;
  for (const [start, end] of spans.sort(([a], [b]) => a - b)) {
    if (start >= from) kept += text.slice(from, start) + STRUCK;
    from = Math.max(from, end);
  }
  return kept + text.slice(from);
}

const compile = (patterns: string[]) => [...new Set(patterns)].map((one) => new RegExp(one, 'gu'));

interface Setting {
  /** In a repair that the person had no part in, a lone name or a serial is someone else's. */
  tookPart: boolean;
  deviceName: string;
}
type Strike = (text: string, setting: Setting) => string;

export function strikerFor({ email, names, phones, serials }: Identifiers): Strike {
  const parts = names.flatMap(nameParts);
  const partsThat = (everyday: boolean) =>
    parts.filter(({ word }) => isEverydayWord(word) === everyday).map(({ spelling }) => spelling);
  const wholesThat = (everyday: boolean) =>
    names
      .flatMap(fullNames)
      .filter((words) => words.some(isEverydayWord) === everyday)
      .map(fullNameSpelling);
  const anywhere = compile([
    ...emailSpellings(email),
    ...phones.flatMap(phoneSpellings),
    ...wholesThat(false),
  ]);
  const doubtfulWholes = compile(wholesThat(true));
  const plainNames = compile(partsThat(false));
  const doubtfulParts = compile(partsThat(true));
  const codes = serials.map((serial) => ({ serial, code: runTogether(serial) }));

  // A person may have had a thousand devices, and a pattern for each is too slow.
  function serialsIn(text: string): RegExp[] {
    const letters = runTogether(text);
    const present = codes.filter(({ code }) => letters.includes(code));
    return compile(present.flatMap(({ serial }) => serialSpellings(serial)));
  }

  return (text, { tookPart, deviceName }) => {
    const find = finderIn(text);
    const spans = [
      ...anywhere.flatMap(find),
      ...doubtfulWholes
        .flatMap(find)
        .filter((span) => tookPart || readsAsFullName(text, span, deviceName)),
    ];
    if (tookPart) {
      spans.push(...[...plainNames, ...serialsIn(text)].flatMap(find));
      spans.push(
        ...doubtfulParts.flatMap(find).filter((span) => readsAsName(text, span, deviceName)),
      );
    }
    return strikeSpans(text, spans);
  };
}
