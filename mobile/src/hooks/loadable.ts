export interface Loadable<Data> {
  /** Undefined until something is known. Saved data stays here beside an error. */
  data: Data | undefined;
  error: Error | null;
  /** Asks the server again. It never rejects: a failure shows in `error`. */
  refresh: () => Promise<unknown>;
}
