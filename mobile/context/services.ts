import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { fetchUser } from '@/api/account';
import type { ApiError } from '@/api/ApiError';
import { callAs } from '@/api/client';
import { fetchThread } from '@/api/messages';
import { fetchFeed } from '@/api/repairs';
import { openAccountData } from '@/offline/accountData';
import { wipeCache } from '@/offline/cache';
import { createDatabase } from '@/offline/database';
import { createSession } from '@/offline/session';
import { createSettings } from '@/offline/settings';
import { wipeExports } from '@/platform/exportedFiles';
import { isInForeground } from '@/platform/foreground';
import { openSqlite } from '@/platform/sqlite';
import { vault } from '@/platform/vault';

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
  const settings = createSettings(AsyncStorage);

  const session = createSession({
    vault,
    fetchUser,
    authorize: (token) => callAs(token ? { token, onRefusal } : null),
    openData: (user) => {
      const data = openAccountData(user, { database, fetchFeed, fetchThread });
      if (isInForeground()) void data.refresh();
      return data;
    },
    wipe: () => {
      queryClient.removeQueries();
      return Promise.all([wipeCache(database), settings.wipe(), wipeExports()]);
    },
  });

  function onRefusal({ code, repair }: ApiError): void {
    if (code === 'signed_out') void session.end();
    if (repair) session.store.getState().data?.replica.accept({ repairs: [repair] });
  }

  return { queryClient, database, settings, session };
}
