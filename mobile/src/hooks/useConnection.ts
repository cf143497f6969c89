import { SessionContext } from '@context/SessionContext';
import { use } from 'react';
import { createStore, useStore } from 'zustand';
import { connection, type ConnectionState } from '@/api/connection';

const neverSynced = createStore(() => ({ syncedAt: null }));

export const useIsOffline = (): boolean => useStore(connection) !== 'online';

export function useConnection(): { state: ConnectionState; syncedAt: Date | null } {
  const replica = use(SessionContext).data?.replica.store ?? neverSynced;
  return { state: useStore(connection), syncedAt: useStore(replica, (state) => state.syncedAt) };
}
