import type { QueryClient } from '@tanstack/react-query';
import type { AccountData } from '@/offline/accountData';
import type { SeenPhotos } from '@/offline/seenPhotos';
import { wipeExports } from '@/platform/exportedFiles';

/** An erasure restarts the feed, so the copies that the feed does not carry must go too. */
export function followFeedRestarts(
  { replica }: AccountData,
  { queryClient, seenPhotos }: { queryClient: QueryClient; seenPhotos: SeenPhotos },
): void {
  async function dropCopies() {
    await Promise.allSettled([seenPhotos.wipe(), wipeExports()]);
    for (const key of ['photo', 'records']) void queryClient.resetQueries({ queryKey: [key] });
  }

  replica.store.subscribe(({ since }, before) => {
    if (before.since && !since) void dropCopies();
  });
}
