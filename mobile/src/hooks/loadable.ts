import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

export interface Loadable<Data> {
  /** Undefined until something is known. Saved data stays here beside an error. */
  data: Data | undefined;
  error: Error | null;
  /** Asks the server again. It never rejects: a failure shows in `error`. */
  refresh: () => Promise<unknown>;
}

export interface Paged<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  /** Why the next page did not come. */
  moreError: Error | null;
  loadMore: () => void;
}

export function loadable<Data>({ data, error, refetch }: UseQueryResult<Data>): Loadable<Data> {
  return { data, error, refresh: () => refetch() };
}

export const pagingOf = (query: UseInfiniteQueryResult) => ({
  error: query.error,
  refresh: () => query.refetch(),
  hasMore: query.hasNextPage,
  moreError: query.isFetchNextPageError && !query.isFetchingNextPage ? query.error : null,
});
