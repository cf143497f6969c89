import type { User } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { rowsAround } from './parties';
import { publishRepairs } from './publish';
import { activeRepairsOf } from './queries';

/**
 * Gives a customer's new name or number to the shops that may still need to reach them. Closed
 * repairs keep what they had. The caller holds the customer's lock.
 */
export async function passOnCustomerDetails(trx: Trx, { id, name, phone }: User): Promise<void> {
  const active = await activeRepairsOf(trx, { partyId: id });
  if (active.length === 0) return;

  const { shops, repairs } = rowsAround(active);
  await lockRows(trx, { shops, repairs });
  await trx
    .updateTable('repairs')
    .set({ customer: { name, phone } })
    .where('id', 'in', repairs)
    // A profile with no number must not wipe out the one that was given at the counter.
    .$if(phone === null, (update) => update.where('walkIn', '=', false))
    .execute();
  await publishRepairs(trx, { ids: repairs, partyId: id });
}
