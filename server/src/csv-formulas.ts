// Apostrophes count too, or a model that begins with one would lose it when it is read back.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

/** A leading apostrophe makes a spreadsheet show a cell as text, and not run it. */
export const guardFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (cell: string): string =>
  FORMULA.test(cell) ? cell.replace(/^'/, '') : cell;
