import type { Deletion } from '@mendlane/domain';
import { createStore } from 'zustand/vanilla';
import { isRefusal } from '@/api/ApiError';

/** `unconfirmed`: the session ended with no word on whether the deletion went through. */
export type Farewell = Deletion | 'unconfirmed';

interface Parts {
  requestDeletion: (version: string) => Promise<Deletion>;
  /** Wipes the device, outbox included. */
  signOut: () => Promise<void>;
  endSession: () => Promise<void>;
}

/** Deleting an account ends its sessions, so other calls may get a 401 before its own answer comes. */
export function createAccountDeletion({ requestDeletion, signOut, endSession }: Parts) {
  // In memory alone, since nothing of the account may stay on the device.
  const store = createStore<{ farewell: Farewell | null }>(() => ({ farewell: null }));
  let request: 'none' | 'sent' | 'unanswered' = 'none';

  function leave(farewell: Farewell): Promise<void> {
    request = 'none';
    store.setState({ farewell });
    return signOut();
  }

  async function deleteAccount(version: string): Promise<void> {
    request = 'sent';
    const farewell = await requestDeletion(version).catch((error: unknown) => {
      if (isRefusal(error, 'signed_out')) return 'unconfirmed' as const;
      request = isRefusal(error, 'deletion_changed') ? 'none' : 'unanswered';
      throw error;
    });
    await leave(farewell);
  }

  function onSessionRefused(): void {
    if (request === 'none') void endSession();
    if (request === 'unanswered') void leave('unconfirmed');
  }

  function forget(): void {
    request = 'none';
    store.setState({ farewell: null });
  }

  return { store, deleteAccount, onSessionRefused, forget };
}
