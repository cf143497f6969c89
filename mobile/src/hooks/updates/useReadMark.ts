import { updatesOf, type Repair, type Role, type Update } from '@mendlane/domain';
import { useEffect, useMemo, useState } from 'react';
import { markRead } from '@/api/repairs';
import { useThread } from '@/hooks/repairs/useThread';
import { useWhyBehind } from '@/hooks/useConnection';
import { readMarkFor } from '@/lib/updates/readMark';
import { backoffMs, sleep } from '@/offline/backoff';

async function sendUntilTaken(id: string, mark: Repair['seen'], signal: AbortSignal) {
  for (let failures = 1; !signal.aborted; failures++) {
    try {
      await markRead(id, mark);
      return;
    } catch {
      await sleep(backoffMs(failures), signal);
    }
  }
}

/** A repair's unread updates that have not been in view yet. The server is told of those that have. */
export function useReadMark(repair: Repair, side: Role) {
  const thread = useThread(repair).data;
  const [viewed, setViewed] = useState(repair.seen);
  const unseen = useMemo(
    () =>
      updatesOf(repair, thread ?? [], side).filter(
        ({ unread, list, position }) => unread && position > viewed[list],
      ),
    [repair, thread, side, viewed],
  );

  const { due, events, messages, addenda } = readMarkFor({
    repair,
    thread: thread ?? [],
    side,
    viewed,
  });
  // A change of connection cuts short the wait after a failure.
  const whyBehind = useWhyBehind();
  useEffect(() => {
    const sending = new AbortController();
    if (due && whyBehind !== 'offline')
      void sendUntilTaken(repair.id, { events, messages, addenda }, sending.signal);
    return () => sending.abort();
  }, [due, whyBehind, repair.id, events, messages, addenda]);

  const see = ({ list, position }: Update) =>
    setViewed((before) => (position > before[list] ? { ...before, [list]: position } : before));
  return { unseen, see };
}
