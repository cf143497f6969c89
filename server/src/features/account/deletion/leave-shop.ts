import type { Trx } from '../../../db/database';
import type { Services } from '../../../services';
import { setShopRole } from '../../team/queries';
import { teamMailJob } from '../../team/send-mail';
import type { Consequences } from './consequences';

async function closeShop(trx: Trx, id: string, now: Date): Promise<void> {
  await trx
    .updateTable('shops')
    .set({ approved: false, closedAt: now })
    .where('id', '=', id)
    .execute();
  await trx.deleteFrom('shopNotices').where('shopId', '=', id).execute();
  await trx.deleteFrom('invites').where('shopId', '=', id).execute();
}

/** A shop always has an owner or is closed. */
export async function leaveShop(
  { jobs, clock }: Services,
  trx: Trx,
  { user, shop }: Consequences,
): Promise<void> {
  if (!shop) return;
  await trx.deleteFrom('shopStaff').where('userId', '=', user.id).execute();
  if (shop.outcome === 'closes') await closeShop(trx, shop.id, clock());
  if (shop.outcome === 'passes') {
    const userId = shop.heir.id;
    await setShopRole(trx, userId, 'owner');
    await jobs.add(trx, teamMailJob, { kind: 'owner', shopId: shop.id, userId });
  }
}
