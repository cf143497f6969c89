import { SessionContext } from '@context/SessionContext';
import { use } from 'react';
import { createStore, useStore } from 'zustand';
import { ApiError } from '@/api/ApiError';
import { connection } from '@/api/connection';
import type { ConnectionCause } from '@/lib/problems';
import type { Loadable } from './loadable';

const signedOut = createStore(() => ({ syncedAt: null, error: null, late: false }));

export const useIsOffline = (): boolean => useStore(connection) !== 'online';

/** Why the app is behind the server, as far as that is known. Null while it is in step. */
export function useWhyBehind(): ConnectionCause | null {
  const state = useStore(connection);
  const ofSync = useStore(use(SessionContext).data?.syncStatus ?? signedOut, ({ error, late }) => {
    if (!error) return late ? 'updating' : null;
    // While calls get through, an earlier lack of an answer is no longer the cause.
    return error instanceof ApiError && error.kind !== 'refused' ? 'updating' : 'trouble';
  });
  return state === 'online' ? ofSync : state;
}

export const useSyncedAt = (): Date | null =>
  useStore(use(SessionContext).data?.replica.store ?? signedOut, (state) => state.syncedAt);

/** Whether what a source holds can be taken for how things stand now. */
export const useIsCurrent = ({ error }: Pick<Loadable<unknown>, 'error'>): boolean =>
  useWhyBehind() === null && !error;
