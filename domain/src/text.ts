/** Text as it is stored: one kind of line end, composed accents, no outer space. */
export const tidyText = (text: string): string =>
  text.replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** The length that limits and counters use, so an emoji counts once. */
export const countCharacters = (text: string): number => Array.from(tidyText(text)).length;
