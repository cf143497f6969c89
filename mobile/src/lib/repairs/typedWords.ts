import { tidyText } from '@mendlane/domain';

export type ReadTyped = () => (string | null | undefined)[];

/** What was written into a form, a field to a line. */
export const joinTyped = (words: ReturnType<ReadTyped> = []): string =>
  words
    .map((text) => tidyText(text ?? ''))
    .filter(Boolean)
    .join('\n');
