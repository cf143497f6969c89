/** An object as JSON text: a list of rows that are JSON text already, then at least one more field. */
export const objectJson = (key: string, rows: { json: string }[], rest: object): string =>
  `{"${key}":[${rows.map(({ json }) => json).join()}],${JSON.stringify(rest).slice(1)}`;
