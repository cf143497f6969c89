import type { Trx } from '../../../db/database';
import { beginOwnership, endOwnership, tellOwner } from '../../team/changes';
import { endMembership } from '../../team/end-membership';
import type { Consequences } from './consequences';

async function closeShop(trx: Trx, id: string, now: Date): Promise<void> {
  await trx
    .updateTable('shops')
    .set({
      approved: false,
      closedAt: now,
      about: null,
      website: null,
      logoPath: null,
      photoPaths: [],
    })
    .where('id', '=', id)
    .execute();
  for (const table of ['invites', 'shopPhotos', 'shopPrices', 'savedReplies'] as const) {
    await trx.deleteFrom(table).where('shopId', '=', id).execute();
  }
}

/** A shop always has an owner or is closed. */
export async function leaveShop(trx: Trx, { user, shop }: Consequences, now: Date): Promise<void> {
  if (!shop) return;
  const member = { shopId: shop.id, userId: user.id };
  if (shop.outcome === 'stays') await tellOwner(trx, 'left', member, now);
  else await endOwnership(trx, member);
  await endMembership(trx, member);
  if (shop.outcome === 'closes') await closeShop(trx, shop.id, now);
  if (shop.outcome === 'passes') {
    await beginOwnership(trx, { shopId: shop.id, userId: shop.heir.id }, now);
  }
}
