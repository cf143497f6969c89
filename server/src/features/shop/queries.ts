import type { Shop } from '@mendlane/domain';
import type { Insertable, Updateable } from 'kysely';
import type { Db, Trx } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import type { Tables } from '../../db/tables';
import { found } from '../../http/refusal';
import type { Request } from '../../http/types';
import { SHOP_COLUMNS } from './listing/columns';

const visibleShops = prepare(
  (db, { id, ownId }: Placeholders<{ id: string; ownId: string | null }>) =>
    db
      .selectFrom('shops')
      .select(SHOP_COLUMNS)
      .select('taxNumber')
      .where('id', '=', id)
      .where((eb) => eb('approved', '=', true).or('id', '=', ownId)),
);

/** An unapproved shop exists only for its own staff. */
export async function readVisibleShop(
  db: Db,
  id: string,
  viewer: { shopId: string | null },
): Promise<Shop> {
  const { taxNumber, ...shop } = found(await visibleShops(db, { id, ownId: viewer.shopId }));
  return viewer?.shopId === id ? { ...shop, taxNumber } : shop;
}

/** For a public route. Only a shop that is not approved costs a look at the session. */
export async function readPublicShop(
  db: Db,
  id: string,
  request: Pick<Request, 'callerIfAny'>,
): Promise<Shop> {
  const [approved] = await visibleShops(db, { id, ownId: null });
  return approved ?? readVisibleShop(db, id, (await request.callerIfAny()) ?? { shopId: null });
}

export const insertShop = (trx: Trx, shop: Insertable<Tables['shops']>): Promise<Shop> =>
  trx
    .insertInto('shops')
    .values(shop)
    .returning(SHOP_COLUMNS)
    .returning('taxNumber')
    .executeTakeFirstOrThrow();

export const updateShop = (
  trx: Trx,
  id: string,
  change: Updateable<Tables['shops']>,
): Promise<Shop> =>
  trx
    .updateTable('shops')
    .set(change)
    .where('id', '=', id)
    .returning(SHOP_COLUMNS)
    .returning('taxNumber')
    .executeTakeFirstOrThrow();

export const addOwner = (trx: Trx, member: { shopId: string; userId: string; joinedAt: Date }) =>
  trx
    .insertInto('shopStaff')
    .values({ ...member, role: 'owner' })
    .execute();
