const SLOT_OR_LETTER = /\$t\(.*?\)|\{\{.*?\}\}|<\/?\w+>|([a-z])/gi;

/** The same words with every letter circled, so that any plain one came from somewhere else. */
export const inPseudoLanguage = (words: object) =>
  JSON.parse(JSON.stringify(words), (_, value) =>
    typeof value === 'string'
      ? value.replace(SLOT_OR_LETTER, (slot, letter) =>
          letter ? String.fromCodePoint(0x24d0 + parseInt(letter, 36) - 10) : slot,
        )
      : value,
  );

const stringsIn = (value: unknown): string[] =>
  typeof value === 'string'
    ? [value]
    : Object.values(typeof value === 'object' ? (value ?? {}) : {}).flatMap(stringsIn);

/** Finds the texts that hold a plain word which is neither in `data`, nor an address or our name. */
export function plainTextFinder(data: unknown) {
  const known = [...new Set(stringsIn([data, 'Mendlane']))]
    .filter((text) => /[a-z]/.test(text))
    .sort((a, b) => b.length - a.length);
  return (texts: string[]) =>
    [...new Set(texts)].filter((text) =>
      /[a-z]{2}/.test(
        known.reduce((rest, one) => rest.replaceAll(one, ' '), text.replace(/https:\S+/g, '')),
      ),
    );
}
