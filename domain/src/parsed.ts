/** Typed text read as a value, or the sentence that says why it could not be. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; problem: string };
