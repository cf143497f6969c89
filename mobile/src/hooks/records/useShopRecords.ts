import { useAccountData } from '@context/SessionContext';
import type { Repair } from '@mendlane/domain';
import { infiniteQueryOptions, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { fetchRecords } from '@/api/records';
import { pagingOf, type Paged } from '@/hooks/loadable';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import type { RecordFilters } from '@/lib/records/recordFilters';

const TYPING_PAUSE_MS = 150;

export const recordPages = (search: RecordFilters) =>
  infiniteQueryOptions({
    queryKey: ['records', search],
    queryFn: ({ pageParam: cursor, signal }) => fetchRecords({ ...search, cursor }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });

function useWhenRepairCloses(react: () => unknown) {
  const active = useRepairs().data;
  const before = useRef(active);
  useEffect(() => {
    const stillActive = new Set(active?.map(({ id }) => id));
    if (before.current?.some(({ id }) => !stillActive.has(id))) react();
    before.current = active;
  }, [active, react]);
}

/** A shop's records, searched and paged on the server. */
export function useShopRecords(
  filters: RecordFilters,
  enabled = true,
): Paged<Repair> & { outdated: boolean } {
  const { replica } = useAccountData();
  const held = useStore(replica.store, ({ repairs }) => repairs);
  const [q] = useDebounce(filters.q?.trim(), TYPING_PAUSE_MS);
  const search = { ...filters, q: q === '' ? undefined : q };

  const query = useInfiniteQuery({
    ...recordPages(search),
    placeholderData: keepPreviousData,
    staleTime: 0,
    enabled: enabled && q === filters.q?.trim(),
  });
  useWhenRepairCloses(() => enabled && query.refetch());

  // The feed brings addenda and read marks that are newer than a page.
  const records = query.data?.pages
    .flatMap(({ items }) => items)
    .map((listed) => {
      const copy = held.get(listed.id);
      return copy && copy.version > listed.version ? copy : listed;
    });
  const outdated = query.isPlaceholderData || q !== filters.q?.trim();

  return {
    // The last search's cards stay while the next one loads, but not its "nothing matches".
    data: outdated && records?.length === 0 ? undefined : records,
    outdated,
    ...pagingOf(query),
    loadMore: () => {
      if (enabled && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
