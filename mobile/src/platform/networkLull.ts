/** A phone downloads none of the app, so nothing need wait for the line. */
export const networkLull = (): Promise<void> => Promise.resolve();
