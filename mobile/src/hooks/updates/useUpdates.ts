import { useAccountData, useUser } from '@context/SessionContext';
import type { Role, Update } from '@mendlane/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { markManyRead } from '@/api/repairs';
import type { Loadable } from '@/hooks/loadable';
import { extentOf, listUpdates, recentOrUnread } from '@/lib/updates/updates';
import { isWhole } from '@/offline/replica';

export const useSide = (): Role => useUser().role ?? 'customer';

export function useUnreadCount(): number {
  const repairs = useStore(useAccountData().replica.store, (state) => state.repairs);
  return useMemo(
    () => [...repairs.values()].reduce((sum, { unread }) => sum + unread, 0),
    [repairs],
  );
}

export function useUpdates(): Loadable<Update[]> & { hasOlder: boolean } {
  const side = useSide();
  const { replica, syncStatus, refresh } = useAccountData();
  const error = useStore(syncStatus, (status) => status.error);
  const known = useStore(replica.store, ({ syncedAt }) => syncedAt !== null);
  const repairs = useStore(replica.store, (state) => state.repairs);
  const threads = useStore(replica.store, (state) => state.threads);
  const listed = useMemo(() => recentOrUnread(repairs), [repairs]);

  // After a restart, the threads of records are on disk alone.
  const { isSuccess: recalled } = useQuery({
    queryKey: ['recallThreads'],
    queryFn: () => replica.recallThreads(listed).then(() => null),
    enabled: known,
    staleTime: 0,
    gcTime: 0,
  });
  const ready = known && (recalled || listed.every((repair) => isWhole(threads, repair)));

  const data = useMemo(
    () => (ready ? listUpdates(listed, threads, side) : undefined),
    [ready, listed, threads, side],
  );
  return { data, error, refresh, hasOlder: listed.length < repairs.size };
}

/** Marks what is held now, so that anything arriving meanwhile stays unread. */
export function useMarkAllRead() {
  const { replica, refresh } = useAccountData();
  return useMutation({
    mutationFn: () =>
      markManyRead(
        [...replica.store.getState().repairs.values()]
          .filter(({ unread }) => unread > 0)
          .map((repair) => ({ repairId: repair.id, ...extentOf(repair) })),
      ),
    onSuccess: refresh,
  });
}
