import { useAccountData } from '@context/SessionContext';
import { isClosed, isVoided, type Repair } from '@mendlane/domain';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { fetchRepair } from '@/api/repairs';
import type { Loadable } from '@/hooks/loadable';
import type { Repairs } from '@/offline/merge';

const newestFirst = (repairs: Repair[]): Repair[] =>
  repairs
    .map((repair) => ({ repair, at: Date.parse(repair.closedAt ?? repair.updatedAt) }))
    .sort((a, b) => b.at - a.at)
    .map(({ repair }) => repair);

type Lists = Record<'active' | 'closed', Repair[]>;

// Every render of every reader asks for these, so they are made once for each state of the replica.
const madeLists = new WeakMap<Repairs, Lists>();

function listsOf(repairs: Repairs): Lists {
  const pick = (closed: boolean) =>
    newestFirst(
      [...repairs.values()].filter(
        (repair) => isClosed(repair.status) === closed && !isVoided(repair),
      ),
    );
  const lists = madeLists.get(repairs) ?? { active: pick(false), closed: pick(true) };
  madeLists.set(repairs, lists);
  return lists;
}

function useRepairList(name: keyof Lists): Loadable<Repair[]> {
  const { replica, syncStatus, refresh } = useAccountData();
  const error = useStore(syncStatus, (status) => status.error);
  const known = useStore(replica.store, ({ syncedAt }) => syncedAt !== null);
  const listed = useStore(
    replica.store,
    useShallow(({ repairs }) => listsOf(repairs)[name]),
  );
  return { data: known ? listed : undefined, error, refresh };
}

/** Active repairs, the last updated first. */
export const useRepairs = () => useRepairList('active');

/** Closed repairs, the last closed first. */
export const useHistory = () => useRepairList('closed');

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
