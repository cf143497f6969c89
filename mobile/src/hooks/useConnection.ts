import { SessionContext } from '@context/SessionContext';
import { use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { connection, type ConnectionState } from '@/api/connection';

const neverChanges = () => () => undefined;

const useConnectionState = (): ConnectionState => useStore(connection);

export const useIsOffline = (): boolean => useConnectionState() !== 'online';

export function useConnection(): { state: ConnectionState; syncedAt: Date | null } {
  const store = use(SessionContext).data?.replica.store;
  const syncedAt = useSyncExternalStore(
    store?.subscribe ?? neverChanges,
    () => store?.getState().syncedAt ?? null,
  );
  return { state: useConnectionState(), syncedAt };
}
