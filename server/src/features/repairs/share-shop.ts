import type { Shop } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db, Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { publishRepair } from './publish';
import { activeRepairsOf } from './queries';
import { shopCopy } from './shop-terms';

const customersOf = async (trx: Trx, shopId: string) =>
  (await activeRepairsOf(trx, { ownerId: shopId })).map(({ customerId }) => customerId);

/**
 * A transaction that holds a shop and the customers of its open repairs. Customers are locked
 * first, so if another books before the shop's lock is taken, it starts again.
 */
export async function withShopAndCustomers<Result extends object>(
  db: Db,
  shopId: string,
  act: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction().execute(async (trx) => {
    const locked = new Set(await customersOf(trx, shopId));
    await lockRows(trx, { users: [...locked], shops: [shopId] });
    const customers = await customersOf(trx, shopId);
    return customers.every((id) => locked.has(id)) ? act(trx) : null;
  });
  return result ?? withShopAndCustomers(db, shopId, act);
}

/**
 * Gives a shop's new name, address or number to its open repairs. Closed repairs keep what they
 * had. Call it within `withShopAndCustomers`; it returns the changed feeds.
 */
export async function shareShop(trx: Trx, shop: Shop): Promise<string[]> {
  const copy = shopCopy(shop);
  const active = await activeRepairsOf(trx, { ownerId: shop.id });
  const outdated = await trx
    .updateTable('repairs')
    .set({ shop: copy })
    .where(sql<boolean>`id = any(${active.map(({ id }) => id)}) and shop::jsonb <> ${copy}`)
    .returning(['id', 'customerId'])
    .execute();
  for (const repair of outdated) await publishRepair(trx, repair);
  return [...new Set(outdated.flatMap(({ customerId }) => [customerId, shop.id]))];
}
