import { warrantyDaysLeft, type Booking } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { invalidField, refuseField } from '../../http/refusal';
import { visibleRepairs } from '../repairs/access';

/** A booking follows only from the party's own record, and claims only a running warranty. */
export async function checkLink(
  trx: Trx,
  partyId: string,
  { follows, shopId }: Pick<Booking, 'follows' | 'shopId'>,
  now: Date,
): Promise<void> {
  if (!follows) return;
  const record = await visibleRepairs(trx, partyId)
    .select(['shopId', 'shop'])
    .select(sql<string | null>`to_char(warranty_until, 'YYYY-MM-DD')`.as('warrantyUntil'))
    .where('side.repairId', '=', follows.repairId)
    .where('repairs.closedAt', 'is not', null)
    .executeTakeFirstOrThrow(() => invalidField('follows.repairId', 'not_your_record'));
  const covered = record.shopId === shopId && warrantyDaysLeft(record, now) !== null;
  if (follows.reason === 'warranty' && !covered) {
    throw refuseField('not_in_warranty', 'follows.reason');
  }
}
