import type { Repair, Shop } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { prepareAhead, type Placeholders } from '../../db/prepare';
import type { AffectedRepair } from './affected-by-shop';
import { redatePayments } from './redate-payments';
import { republish } from './republish';
import { shopCopy } from './shop-terms';

const idsOf = (repairs: AffectedRepair[]) => repairs.map(({ id }) => id);

const copyShop = prepareAhead(
  (db, { ids, copy }: Placeholders<{ ids: string[]; copy: Repair['shop'] }>) =>
    db
      .updateTable('repairs')
      .set({ shop: copy })
      .where(sql<boolean>`id = any(${ids})`),
);

/**
 * Gives a shop's new name, address or number to its open repairs. Closed repairs keep what they
 * had. The caller holds the locks of the shop and those repairs.
 */
export async function passOnShopDetails(
  trx: Trx,
  shop: Shop,
  affected: AffectedRepair[],
): Promise<void> {
  const repairs = affected.filter(({ outdated }) => outdated);
  if (repairs.length === 0) return;
  const rezoned = affected.filter((repair) => repair.shop.timezone !== shop.timezone);
  if (rezoned.length > 0) await redatePayments(trx, idsOf(rezoned), shop.timezone);
  await copyShop(trx, { ids: idsOf(repairs), copy: shopCopy(shop) });
  await republish(trx, { partyId: shop.id, repairs }, 'both');
}
