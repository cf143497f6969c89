import { canWaitForParts, isClosed } from '@mendlane/domain';
import type { Insertable, Updateable } from 'kysely';
import type { Trx } from '../../db/database';
import { prepareAhead, type Placeholders } from '../../db/prepare';
import type { Tables } from '../../db/tables';
import { queueEventMail } from '../updates/mail/queue';
import { indexRecord } from './index-record';
import type { LockedRepair } from './locked-repair';
import { requireRoomForEvent } from './room';

type EventRow = Required<Omit<Insertable<Tables['statusEvents']>, 'id'>>;

const NO_DETAILS = {
  note: null,
  cause: null,
  confirmedSlot: null,
  estimateMinor: null,
  readyBy: null,
  detail: null,
};

type NewEvent = Pick<EventRow, 'kind'> & Partial<Pick<EventRow, 'to' | keyof typeof NO_DETAILS>>;

/** What an event sets on its repair. */
export type Effects = Updateable<Tables['repairs']>;

type Column = keyof Effects;
type Appended = EventRow & { closedAt: Date | null } & Partial<Record<`set ${Column}`, unknown>>;

// The update reads the insert, so the event is in before its repair can close.
const prepareAppend = (columns: Column[]) =>
  prepareAhead((db, event: Placeholders<Appended>) => {
    const { repairId, position, kind, from, to, byUserId, byName, byRole, at, closedAt } = event;
    const { note, cause, confirmedSlot, estimateMinor, readyBy, detail } = event;
    const details = { note, cause, confirmedSlot, estimateMinor, readyBy, detail };
    const effects = Object.fromEntries(columns.map((column) => [column, event[`set ${column}`]]));
    return db
      .with('added', (creator) =>
        creator
          .insertInto('statusEvents')
          .values({ repairId, position, kind, from, to, byUserId, byName, byRole, at, ...details })
          .returning('repairId'),
      )
      .updateTable('repairs')
      .from('added')
      .set({ ...effects, status: to, eventCount: position, updatedAt: at, closedAt })
      .whereRef('repairs.id', '=', 'added.repairId');
  });

// A statement for each set of columns that an event changes, of which there are few.
const appends: Record<string, ReturnType<typeof prepareAppend>> = {};

function appendEvent(trx: Trx, event: Appended, effects: Effects) {
  const columns = (Object.keys(effects) as Column[]).filter((key) => effects[key] !== undefined);
  const values = Object.fromEntries(columns.map((column) => [`set ${column}`, effects[column]]));
  return (appends[columns.join()] ??= prepareAppend(columns))(trx, { ...event, ...values });
}

/**
 * Appends to the timeline and tells both sides. Nothing can be written after an event that closes
 * the repair. Another event of the same write must be added to what this gives.
 */
export async function addEvent(
  locked: LockedRepair,
  { to = locked.repair.status, ...event }: NewEvent,
  effects: Effects,
): Promise<LockedRepair> {
  const { trx, repair, actor, now, publish } = locked;
  await requireRoomForEvent(locked, { kind: event.kind, to });
  const endsWait = repair.partsDue !== null && !canWaitForParts(to);
  const position = repair.eventCount + 1;
  const closedAt = isClosed(to) ? now : null;
  const row = {
    repairId: repair.id,
    position,
    from: repair.status,
    to,
    byUserId: actor.id,
    byName: actor.name,
    byRole: actor.role,
    at: now,
    closedAt,
    ...NO_DETAILS,
    ...event,
  };
  await appendEvent(trx, row, endsWait ? { ...effects, partsDue: null } : effects);
  if (closedAt) await indexRecord(trx, repair);
  await queueEventMail(locked, { position, to, ...event });
  await publish();
  return { ...locked, repair: { ...repair, status: to, eventCount: position } };
}
