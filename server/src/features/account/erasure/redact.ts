import { foldText, REDACTED } from '@mendlane/domain';

type Span = [start: number, end: number];

/** Something to take out of text. */
export interface Target {
  /** Over folded text, with the `g` flag. */
  pattern: RegExp;
  /** Narrows the matches, each given as it was typed. */
  when?: (typed: string) => boolean;
  /** What to pass over first, as if it were not there. */
  except?: RegExp;
}

/** Folds text letter by letter, and notes where each folded letter came from. */
function foldWithOrigins(text: string) {
  let folded = '';
  const origins: Span[] = [];
  let start = 0;
  for (const letter of text) {
    // The bars keep a space from being trimmed away.
    folded += letter <= '~' ? letter.toLowerCase() : foldText(`|${letter}|`).slice(1, -1);
    const span: Span = [start, (start += letter.length)];
    while (origins.length < folded.length) origins.push(span);
  }
  return { folded, origins };
}

function findSpans(text: string, targets: Target[]): Span[] {
  const { folded, origins } = foldWithOrigins(text);
  return targets.flatMap(({ pattern, when = () => true, except }) => {
    const searched = except ? folded.replace(except, ({ length }) => '|'.repeat(length)) : folded;
    return [...searched.matchAll(pattern)]
      .map(({ index, 0: match }): Span => [
        origins[index]?.[0] ?? 0,
        origins[index + match.length - 1]?.[1] ?? 0,
      ])
      .filter((span) => when(text.slice(...span)));
  });
}

function replaceSpans(text: string, spans: Span[]): string {
  let kept = '';
  let from = 0;
  for (const [start, end] of spans.sort(([a, aEnd], [b, bEnd]) => a - b || bEnd - aEnd)) {
    if (start >= from) kept += text.slice(from, start) + REDACTED;
    from = Math.max(from, end);
  }
  return kept + text.slice(from);
}

/** Earlier redactions are left alone, whatever the person is called. */
export const redact = (text: string, targets: Target[]): string =>
  text
    .split(REDACTED)
    .map((piece) => replaceSpans(piece, findSpans(piece, targets)))
    .join(REDACTED);
