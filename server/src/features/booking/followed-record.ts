import { warrantyDaysLeft, type Booking, type Device } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { dateText } from '../../db/date-text';
import { invalidField, refuseField } from '../../http/refusal';
import { visibleRepairs } from '../repairs/access';
import { filedDeviceId } from '../repairs/projection';

/**
 * A booking follows only from the party's own record, and claims only a running warranty.
 * For a claim, it gives the device that the warranty is on.
 */
export async function checkFollowedRecord(
  trx: Trx,
  partyId: string,
  { follows, shopId }: Pick<Booking, 'follows' | 'shopId'>,
  now: Date,
): Promise<Pick<Device, 'id' | 'kind'> | null> {
  if (!follows) return null;
  const record = await visibleRepairs(trx, partyId)
    .select(['shopId', 'shop', 'device', filedDeviceId.as('deviceId')])
    .select(dateText('warrantyUntil').as('warrantyUntil'))
    .where('side.repairId', '=', follows.repairId)
    .where('repairs.closedAt', 'is not', null)
    .executeTakeFirstOrThrow(() => invalidField('follows.repairId', 'not_your_record'));
  const covered = record.shopId === shopId && warrantyDaysLeft(record, now) !== null;
  if (follows.reason === 'warranty' && !covered) {
    throw refuseField('not_in_warranty', 'follows.reason');
  }
  return follows.reason === 'warranty' ? { id: record.deviceId, kind: record.device.kind } : null;
}
