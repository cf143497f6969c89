import { TOLD_WITH_MOVE, type Message, type Repair, type Role } from '@mendlane/domain';

interface Reading {
  repair: Repair;
  thread: readonly Message[];
  side: Role;
  /** The last position in each list that has been in view. */
  viewed: Repair['seen'];
}

/** How far a repair has been read, and whether the server has yet to hear of it. */
export function readMarkFor({ repair, thread, side, viewed }: Reading) {
  const { seen } = repair;
  const events = Math.max(seen.events, viewed.events);
  const addenda = Math.max(seen.addenda, viewed.addenda);
  let messages = Math.max(seen.messages, viewed.messages);

  // A question is shown at the top of the screen, so it is read with its move.
  if (repair.events.slice(events).every(({ byRole }) => byRole === side)) {
    for (const [index, { position, senderRole, kind }] of thread.entries()) {
      if (position <= messages || senderRole === side) continue;
      if (kind !== TOLD_WITH_MOVE || position !== index + 1) break;
      messages = position;
    }
  }

  const due = events > seen.events || messages > seen.messages || addenda > seen.addenda;
  return { due, events, messages, addenda };
}
