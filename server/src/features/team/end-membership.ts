import type { Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { visibleRepairs } from '../repairs/access';
import { publishSides } from '../repairs/publish';
import type { MemberKey } from './changes';

/** Their unfinished repairs go back to nobody. The caller holds the shop's lock. */
export async function endMembership(trx: Trx, { shopId, userId }: MemberKey): Promise<void> {
  await trx.deleteFrom('shopStaff').where('userId', '=', userId).execute();
  const unfinished = await visibleRepairs(trx, shopId)
    .select('repairs.id')
    .where((eb) => eb.ref('side.active'))
    .where('assigneeId', '=', userId)
    .where('status', '<>', 'ready')
    .execute();
  if (unfinished.length === 0) return;

  const ids = unfinished.map(({ id }) => id);
  await lockRows(trx, { repairs: ids });
  await trx.updateTable('repairs').set({ assigneeId: null }).where('id', 'in', ids).execute();
  await publishSides(trx, { ids, partyId: shopId });
}
