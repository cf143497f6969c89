import { isClosed } from '@mendlane/domain';
import type { Insertable, Updateable } from 'kysely';
import type { Tables } from '../../db/tables';
import { noticeEvent } from '../notices/queue';
import { indexRecord } from './index-record';
import type { LockedRepair } from './locked-repair';

type EventRow = Insertable<Tables['statusEvents']>;
type NewEvent = Pick<EventRow, 'kind' | 'note' | 'confirmedSlot' | 'estimateMinor' | 'readyBy'> &
  Partial<Pick<EventRow, 'to'>>;

/** What an event sets on its repair. */
export type Effects = Updateable<Tables['repairs']>;

/** Appends to the timeline and tells both sides. It may close the repair, so it is the last write. */
export async function addEvent(
  { trx, repair, actor, now, publish }: LockedRepair,
  { to = repair.status, ...event }: NewEvent,
  effects: Effects,
): Promise<void> {
  const position = repair.eventCount + 1;
  await trx
    .insertInto('statusEvents')
    .values({
      ...event,
      repairId: repair.id,
      position,
      from: repair.status,
      to,
      byUserId: actor.id,
      byName: actor.name,
      byRole: actor.role,
      at: now,
    })
    .execute();

  const closedAt = isClosed(to) ? now : null;
  await trx
    .updateTable('repairs')
    .set({ ...effects, status: to, eventCount: position, updatedAt: now, closedAt })
    .where('id', '=', repair.id)
    .execute();
  if (closedAt) await indexRecord(trx, repair);
  await noticeEvent({ trx, repair, actor, now }, { ...event, position, to });
  await publish();
}
