import type { Shop } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { publishRepairs } from './publish';
import { redatePayments } from './redate-payments';
import { shopCopy } from './shop-terms';

/**
 * Gives a shop's new name, address or number to its open repairs. Closed repairs keep what they
 * had. The caller holds the locks around those repairs.
 */
export async function shareShop(trx: Trx, shop: Shop, open: { id: string }[]): Promise<void> {
  const copy = shopCopy(shop);
  const ids = open.map(({ id }) => id);
  await redatePayments(trx, ids, shop.timezone);
  const outdated = await trx
    .updateTable('repairs')
    .set({ shop: copy })
    .where(sql<boolean>`id = any(${ids}) and shop::jsonb <> ${copy}`)
    .returning('id')
    .execute();
  await publishRepairs(trx, { ids: outdated.map(({ id }) => id) });
}
