import { fetchFeed } from '@/api/repairs';
import { isInForeground } from '@/platform/foreground';
import type { PushGateway } from '@/platform/pushGateway';

const POLL_MS = 30_000;

/** Stands in for a push vendor by asking the change feed while the app is open. */
export const pollingGateway: PushGateway = {
  register: () => Promise.resolve(null),

  onReceive(handler) {
    const listening = new AbortController();
    let since: string | undefined;

    async function poll(): Promise<void> {
      const page = await fetchFeed({ since, wait: 0 }, listening.signal);
      since = page.since;
      for (const { id, unread } of page.items) if (unread > 0) handler({ repairId: id });
      if (page.next) await poll();
    }

    const timer = setInterval(() => {
      // A poll that fails is made good by the next.
      if (isInForeground()) poll().catch(() => undefined);
    }, POLL_MS);

    return () => {
      clearInterval(timer);
      listening.abort();
    };
  },
};
