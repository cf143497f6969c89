import { updatesOf, type Repair, type Role, type Update } from '@mendlane/domain';
import type { Repairs, Threads } from '@/offline/merge';

/** Read updates are listed for this many repairs; unread ones for all. */
const RECENT_REPAIRS = 100;

interface Held {
  repairs: Repairs;
  threads: Threads;
}

/** How much there is to read, in the form of a read mark. */
export const extentOf = ({ events, messageCount, addenda }: Repair): Repair['seen'] => ({
  events: events.length,
  messages: messageCount,
  addenda: addenda.length,
});

const newestFirst = (a: Update, b: Update) => b.at - a.at || b.position - a.position;

export const listUpdates = (repairs: Repair[], threads: Threads, side: Role): Update[] =>
  repairs
    .flatMap((repair) => updatesOf(repair, threads.get(repair.id) ?? [], side))
    .sort(newestFirst);

export const recentOrUnread = (repairs: Repairs): Repair[] =>
  [...repairs.values()]
    .map((repair) => ({ repair, at: Date.parse(repair.addenda.at(-1)?.at ?? repair.updatedAt) }))
    .sort((a, b) => b.at - a.at)
    .map(({ repair }) => repair)
    .filter(({ unread }, index) => index < RECENT_REPAIRS || unread > 0);

/** The unread updates that one change of the replica brought, newest first. */
export function arrivals(before: Held, after: Held, side: Role): Update[] {
  const arrivedFor = (repair: Repair) => {
    const earlier = before.repairs.get(repair.id);
    if (earlier === repair) return [];
    const unread = listUpdates([repair], after.threads, side).filter((update) => update.unread);
    // An old record comes back for its latest update alone.
    if (!earlier) return unread.slice(0, 1);
    return unread.filter(({ list, position }) => position > extentOf(earlier)[list]);
  };
  if (before.repairs === after.repairs) return [];
  return [...after.repairs.values()].flatMap(arrivedFor).sort(newestFirst);
}
