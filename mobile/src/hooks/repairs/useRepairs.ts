import { useAccountData } from '@context/SessionContext';
import { isClosed, isVoided, type Repair } from '@mendlane/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { fetchRepair } from '@/api/repairs';
import type { Loadable } from '@/hooks/loadable';

const newestFirst = (repairs: Repair[]): Repair[] =>
  repairs
    .map((repair) => ({ repair, at: Date.parse(repair.closedAt ?? repair.updatedAt) }))
    .sort((a, b) => b.at - a.at)
    .map(({ repair }) => repair);

function useRepairList({ closed }: { closed: boolean }): Loadable<Repair[]> {
  const { replica, syncStatus, refresh } = useAccountData();
  const error = useStore(syncStatus, (status) => status.error);
  const known = useStore(replica.store, ({ syncedAt }) => syncedAt !== null);
  const listed = useStore(
    replica.store,
    useShallow(({ repairs }) =>
      [...repairs.values()].filter(
        (repair) => isClosed(repair.status) === closed && !isVoided(repair),
      ),
    ),
  );
  const data = useMemo(() => (known ? newestFirst(listed) : undefined), [known, listed]);
  return { data, error, refresh };
}

/** Active repairs, the last updated first. */
export const useRepairs = () => useRepairList({ closed: false });

/** Closed repairs, the last closed first. */
export const useHistory = () => useRepairList({ closed: true });

export function useRepair(id: string): Loadable<Repair> {
  const { replica, outbox, syncStatus, refresh } = useAccountData();
  const repair = useStore(replica.store, ({ repairs }) => repairs.get(id.toLowerCase()));
  const restored = useStore(replica.store, (state) => state.restored);
  const queueKnown = useStore(outbox.store, (state) => state.restored);
  const syncError = useStore(syncStatus, (status) => status.error);

  const { error, refetch } = useQuery({
    queryKey: ['repair', id],
    queryFn: async () => {
      replica.accept({ repairs: [await fetchRepair(id)] });
      return null;
    },
    enabled: restored && queueKnown && !repair,
    staleTime: 0,
  });

  return repair
    ? { data: repair, error: syncError, refresh }
    : { data: undefined, error, refresh: () => refetch() };
}
