import AsyncStorage from '@react-native-async-storage/async-storage';
import { wipeCache } from '@/offline/cache';
import { hasDrafts, textsIn } from '@/offline/drafts';
import { readSavedSession } from '@/offline/session';
import { isBorrowed, restartTab, setBorrowed } from '@/platform/borrowedTab';
import type { Services } from './services';

/** Moves what a visitor has typed and picked off the computer and into the tab, or back. */
export async function borrowComputer(services: Services, borrowed: boolean): Promise<void> {
  const { database, keptPhotos, session, settings } = services;
  if (borrowed === isBorrowed()) return;
  // Moving back would mix it with the data of whoever is signed in on the computer itself.
  if (!borrowed && (await readSavedSession(AsyncStorage))) {
    restartTab(false);
    return;
  }

  session.store.getState().visitorData?.close();
  if (borrowed) void wipeCache(database);
  await keptPhotos.move(textsIn(settings.ofVisitor()), () =>
    settings.moveVisitor(() => setBorrowed(borrowed)),
  );
  await session.restore();
}

export function hasUnsent({ session, settings }: Services): boolean {
  const queued = session.store.getState().data?.outbox.store.getState().items ?? [];
  return queued.length > 0 || hasDrafts(settings.store.getState().values);
}
