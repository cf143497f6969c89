import { isClosed, LIMITS, type NewAddendum } from '@mendlane/domain';
import { Refusal, refuseField } from '../../http/refusal';
import { reindexRecords } from '../repairs/index-record';
import type { LockedRepair } from '../repairs/locked-repair';
import { conflict, readRepair } from '../repairs/queries';
import { repairAddition } from '../repairs/repair-action';
import { queueAddendumMail } from '../updates/mail/queue';

/** False for a repeat, which stores nothing. */
async function append(locked: LockedRepair, { id, body }: NewAddendum): Promise<boolean> {
  const { trx, repair, actor, now } = locked;
  if (!isClosed(repair.status)) throw await conflict(trx, repair, 'repair_open');

  const ownSide = await trx
    .selectFrom('addenda')
    .select(['id', 'byUserId'])
    .where('repairId', '=', repair.id)
    .where('byRole', '=', actor.role)
    .execute();
  if (ownSide.some((earlier) => earlier.id === id && earlier.byUserId === actor.id)) return false;
  if (ownSide.length >= LIMITS.addendaPerSide) throw new Refusal('addendum_limit');

  await trx
    .insertInto('addenda')
    .values({
      id,
      body,
      repairId: repair.id,
      position: repair.addendumCount + 1,
      byUserId: actor.id,
      byName: actor.name,
      byRole: actor.role,
      at: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => refuseField('id_taken', 'id'));
  await reindexRecords(trx, [await readRepair(trx, repair)]);
  await queueAddendumMail(locked, repair.addendumCount + 1);
  await locked.publish();
  return true;
}

export const addAddendum = repairAddition(append);
