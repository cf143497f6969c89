import { readProblem, type User } from '@mendlane/domain';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { ApiError } from '@/api/ApiError';
import { fetchUser, requestDeletion, revokeSession } from '@/api/account';
import { callAs } from '@/api/client';
import { fetchThread } from '@/api/messages';
import { fetchFeed } from '@/api/repairs';
import { openAccountData } from '@/offline/accountData';
import { wipeCache } from '@/offline/cache';
import { createDatabase } from '@/offline/database';
import { createAccountDeletion } from '@/offline/accountDeletion';
import { textsIn } from '@/offline/drafts';
import { createKeptPhotos } from '@/offline/keptPhotos';
import { queuedPhotos, savedOutbox } from '@/offline/outbox/savedOutbox';
import { photosQueuedIn, tabOutbox } from '@/offline/outbox/tabOutbox';
import { createSeenPhotos } from '@/offline/seenPhotos';
import { createSession } from '@/offline/session';
import { createSettings, LEFT_SHOP } from '@/offline/settings';
import { SIGN_IN_PURPOSE } from '@/offline/signInPurpose';
import { createSignOuts } from '@/offline/signOuts';
import { openVisitorData } from '@/offline/visitorData';
import { isBorrowed, tabStorage } from '@/platform/borrowedTab';
import { wipeExports } from '@/platform/exportedFiles';
import { isInForeground } from '@/platform/foreground';
import { openPhotoStorage } from '@/platform/photoStorage';
import { openSqlite } from '@/platform/sqlite';
import { textStorage } from '@/platform/textStorage';
import { vault } from '@/platform/vault';
import { followFeedRestarts } from './feedRestarts';
import { followOutbox, sendingWith } from './sending';

export type Services = ReturnType<typeof createServices>;

const FRESH_MS = 30_000;

// The API client does the retrying, and a call made offline fails with its cause rather than wait.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: FRESH_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Joins the API, the device and the offline engine. */
export function createServices() {
  const queryClient = createQueryClient();
  const database = createDatabase(openSqlite);
  const ownDatabase = () => (isBorrowed() ? null : database);
  const settings = createSettings(textStorage);
  const signOuts = createSignOuts(vault, revokeSession);
  const seenPhotos = createSeenPhotos(openPhotoStorage('seen'));
  const keptPhotos = createKeptPhotos({
    storage: openPhotoStorage('kept'),
    seenPhotos,
    onDiscard: (path) => void queryClient.invalidateQueries({ queryKey: ['photo', path] }),
  });

  const endedSession = createStore<{ email: string; why: string } | null>(() => null);

  const session = createSession({
    vault,
    revoke: signOuts.add,
    fetchUser,
    authorize: (token) => callAs(token ? { token, onRefusal } : null),
    openData: (user) => {
      endedSession.setState(null);
      void settings.openFor(user.id);
      // What was read as a visitor is not in this account's cache, and lacks what only staff see.
      void queryClient.invalidateQueries({ refetchType: 'none' });
      const data = openAccountData(user, {
        database: ownDatabase(),
        savedOutbox: outboxOf(user),
        fetchFeed,
        fetchThread,
        sending: sendingWith(keptPhotos),
      });
      followOutbox(data, queryClient);
      followFeedRestarts(data, { queryClient, seenPhotos });
      if (isInForeground()) void data.refresh();
      return data;
    },
    openVisitorData: () => openVisitorData(ownDatabase()),
    lastAccount: settings.lastAccount,
    setDraftsAside: settings.setDraftsAside,
    wipe,
    forgetShop: (user) => {
      void Promise.allSettled([clearOutbox(user), wipe({ [LEFT_SHOP]: true })]);
    },
  });

  const accountDeletion = createAccountDeletion({
    requestDeletion,
    // Not even a booking from before the sign-in stays.
    signOut: async () => {
      await Promise.all([settings.set(SIGN_IN_PURPOSE, null), signOut()]);
    },
    endSession,
  });

  function wipe(settingsAfter?: Record<string, unknown>) {
    queryClient.removeQueries();
    const inTab = tabStorage();
    return Promise.all([
      inTab ? Promise.resolve() : wipeCache(database),
      settings.wipe(settingsAfter),
      wipeExports(),
      (inTab ? Promise.resolve(photosQueuedIn(inTab)) : queuedPhotos(database)).then(
        async (queued) => {
          if (queued)
            await keptPhotos.discardAllBut([
              ...queued,
              ...textsIn(settings.store.getState().values),
            ]);
        },
      ),
      seenPhotos.wipe(),
    ]);
  }

  function outboxOf({ id }: User) {
    const inTab = tabStorage();
    return inTab ? tabOutbox(inTab, id) : savedOutbox(database, id);
  }

  const clearOutbox = (user: User) =>
    outboxOf(user)
      .clear()
      .catch(() => undefined);

  function onRefusal({ status, code, message, repair }: ApiError): void {
    // A 401 from something in between reads as `unavailable`, and says nothing of the session.
    if (status === 401 && code !== 'unavailable') {
      const { user } = session.store.getState();
      endedSession.setState(user && { email: user.email, why: message });
      accountDeletion.onSessionRefused();
    }
    if (code === 'left_shop') void session.leaveShop();
    if (repair) session.store.getState().data?.replica.accept({ repairs: [repair] });
  }

  /** What was typed waits, as the outbox does, for that account to sign in again, if it can. */
  async function endSession(): Promise<void> {
    const { user } = session.store.getState();
    const deleted = readProblem(endedSession.getState()?.why ?? '')?.code === 'account_deleted';
    const unsent = user && (deleted ? clearOutbox(user) : settings.setDraftsAside(user.id));
    await Promise.all([unsent, session.end()]);
  }

  /** Unlike a session that the server ends, this takes the account's unsent items with it. */
  async function signOut(): Promise<void> {
    const { user } = session.store.getState();
    endedSession.setState(null);
    await Promise.all([user && clearOutbox(user), session.end()]);
  }

  return {
    queryClient,
    database,
    keptPhotos,
    seenPhotos,
    settings,
    session,
    endedSession,
    signOut,
    signOuts,
    accountDeletion,
  };
}
