import type { User } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { publishRepair } from './publish';
import { activeRepairsOf } from './queries';

/**
 * Gives a customer's new name or number to the shops that may still need to reach them. Closed
 * repairs keep what they had. The caller holds the customer's lock, and gets the changed feeds.
 */
export async function shareContact(trx: Trx, { id, name, phone }: User): Promise<string[]> {
  const active = await activeRepairsOf(trx, { ownerId: id });
  if (active.length === 0) return [];

  const shops = active.map((repair) => repair.shopId);
  const repairs = active.map((repair) => repair.id);
  await lockRows(trx, { shops, repairs });
  await trx
    .updateTable('repairs')
    .set({ customer: { name, phone } })
    .where('id', 'in', repairs)
    .execute();
  for (const repair of active) await publishRepair(trx, repair);
  return [id, ...shops];
}
