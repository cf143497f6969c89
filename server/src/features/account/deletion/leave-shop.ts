import type { Trx } from '../../../db/database';
import { addJob } from '../../../jobs/queue';
import { setShopRole } from '../../team/queries';
import { teamMailQueue } from '../../team/send-mail';
import type { Consequences } from './consequences';

async function closeShop(trx: Trx, id: string, now: Date): Promise<void> {
  await trx
    .updateTable('shops')
    .set({ approved: false, closedAt: now })
    .where('id', '=', id)
    .execute();
  await trx.deleteFrom('invites').where('shopId', '=', id).execute();
}

/** A shop always has an owner or is closed. */
export async function leaveShop(trx: Trx, { user, shop }: Consequences, now: Date): Promise<void> {
  if (!shop) return;
  await trx.deleteFrom('shopStaff').where('userId', '=', user.id).execute();
  if (shop.outcome === 'closes') await closeShop(trx, shop.id, now);
  if (shop.outcome === 'passes') {
    const userId = shop.heir.id;
    await setShopRole(trx, userId, 'owner');
    await addJob(trx, teamMailQueue, { kind: 'owner', shopId: shop.id, userId }, now);
  }
}
