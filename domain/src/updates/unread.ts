import type { Addendum } from '../records/record';
import type { Message } from '../repairs/message';
import type { Repair, StatusEvent } from '../repairs/repair';
import type { Role } from '../repairs/statuses';

type Entry =
  | { list: 'events'; item: StatusEvent }
  | { list: 'messages'; item: Message }
  | { list: 'addenda'; item: Addendum };

/** Something that a repair's other side did. */
export type Update = Entry & {
  id: string;
  repair: Repair;
  position: number;
  at: number;
  unread: boolean;
};

/** This kind of message is listed, counted and mailed with its move, and not again by itself. */
export const TOLD_WITH_MOVE: Message['kind'] = 'question';

/** A repair's `unread` is the server's count, in SQL, of those among these that are unread. */
export function updatesOf(repair: Repair, thread: readonly Message[], side: Role): Update[] {
  function update(entry: Entry, by: Role, position: number): Update[] {
    if (by === side) return [];
    const { id, at } = entry.item;
    const unread = position > repair.seen[entry.list];
    return [{ ...entry, id, repair, position, at: Date.parse(at), unread }];
  }
  return [
    ...repair.events.flatMap((item, at) => update({ list: 'events', item }, item.byRole, at + 1)),
    ...thread
      .filter(({ kind }) => kind !== TOLD_WITH_MOVE)
      .flatMap((item) => update({ list: 'messages', item }, item.senderRole, item.position)),
    ...repair.addenda.flatMap((item, at) => update({ list: 'addenda', item }, item.byRole, at + 1)),
  ];
}
