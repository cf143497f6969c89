import type { Message, Repair } from '@mendlane/domain';

// Whatever has not changed keeps its identity here, so that React skips it.

export type Repairs = ReadonlyMap<string, Repair>;
export type Threads = ReadonlyMap<string, Message[]>;

export const newerRepairs = (held: Repairs, copies: Repair[]): Repair[] =>
  copies.filter(({ id, version }) => version > (held.get(id)?.version ?? -1));

export const withRepairs = (held: Repairs, repairs: Repair[]): Repairs =>
  repairs.length === 0
    ? held
    : repairs.reduce((merged, repair) => merged.set(repair.id, repair), new Map(held));

/** Being read is the only change that a message has. */
export function newerMessages(held: Threads, copies: Message[]): Message[] {
  const repairIds = new Set(copies.map(({ repairId }) => repairId));
  const known = [...repairIds].flatMap((repairId) => held.get(repairId) ?? []);
  const readTimes = new Map(known.map(({ id, readAt }) => [id, readAt]));
  return copies.filter(({ id, readAt }) => !readTimes.has(id) || (readAt && !readTimes.get(id)));
}

export function withMessages(held: Threads, messages: Message[]): Threads {
  if (messages.length === 0) return held;

  const touched = new Map<string, Map<number, Message>>();
  for (const message of messages) {
    const { repairId } = message;
    const thread =
      touched.get(repairId) ?? new Map(held.get(repairId)?.map((each) => [each.position, each]));
    touched.set(repairId, thread.set(message.position, message));
  }

  const merged = new Map(held);
  for (const [repairId, thread] of touched) {
    const oldestFirst = [...thread.values()].sort((a, b) => a.position - b.position);
    merged.set(repairId, oldestFirst);
  }
  return merged;
}
