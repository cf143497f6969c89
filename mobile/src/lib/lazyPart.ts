import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PartState<Code> {
  code?: Code;
  /** Downloads that have failed so far. */
  failures: number;
  downloading: boolean;
}

export interface LazyPart<Code> {
  store: Omit<StoreApi<PartState<Code>>, 'setState'>;
  /** Never rejects. */
  load: () => Promise<void>;
}

/** Code that a browser downloads when asked. Unlike React's `lazy`, it can try again. */
export function lazyPart<Code>(download: () => Promise<Code>): LazyPart<Code> {
  const store = createStore<PartState<Code>>(() => ({ failures: 0, downloading: false }));
  let attempt = Promise.resolve();

  function load() {
    const { code, downloading, failures } = store.getState();
    if (code || downloading) return attempt;
    store.setState({ downloading: true });
    attempt = download().then(
      (loaded) => store.setState({ code: loaded, downloading: false }),
      () => store.setState({ failures: failures + 1, downloading: false }),
    );
    return attempt;
  }

  return { store, load };
}

/** The same part on a phone, which has all of the app. */
export const loadedPart = <Code>(code: Code): LazyPart<Code> => ({
  store: createStore<PartState<Code>>(() => ({ code, failures: 0, downloading: false })),
  load: () => Promise.resolve(),
});
