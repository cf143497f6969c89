import type { Shop } from '@mendlane/domain';
import type { Insertable, Updateable } from 'kysely';
import type { Db, Trx } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import type { Tables } from '../../db/tables';
import { Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';
import type { Request } from '../../http/types';
import { SHOP_COLUMNS } from './listing/columns';

const STAFF_COLUMNS = ['taxNumber', 'terms', 'language'] as const;

const visibleShops = prepare(
  (db, { id, ownId }: Placeholders<{ id: string; ownId: string | null }>) =>
    db
      .selectFrom('shops')
      .select(SHOP_COLUMNS)
      .select(STAFF_COLUMNS)
      .where('id', '=', id)
      .where((eb) => eb('approved', '=', true).or('id', '=', ownId)),
);

type Viewer = Pick<Caller, 'shopId'>;

export const VISITOR: Viewer = { shopId: null };

/** An unapproved shop exists only for its own staff, and so do any shop's staff columns. */
export async function findVisibleShop(
  db: Db,
  id: string,
  viewer: Viewer,
): Promise<Shop | undefined> {
  const [row] = await visibleShops(db, { id, ownId: viewer.shopId });
  return (
    row &&
    (viewer.shopId === id
      ? row
      : { ...row, taxNumber: undefined, terms: undefined, language: undefined })
  );
}

export async function readVisibleShop(db: Db, id: string, viewer: Viewer): Promise<Shop> {
  const shop = await findVisibleShop(db, id, viewer);
  if (!shop) throw new Refusal('not_found');
  return shop;
}

/** For a public route. */
export async function readPublicShop(
  db: Db,
  id: string,
  request: Pick<Request, 'callerIfAny'>,
): Promise<Shop> {
  return readVisibleShop(db, id, (await request.callerIfAny()) ?? VISITOR);
}

export const insertShop = (trx: Trx, shop: Insertable<Tables['shops']>): Promise<Shop> =>
  trx
    .insertInto('shops')
    .values(shop)
    .returning(SHOP_COLUMNS)
    .returning(STAFF_COLUMNS)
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
    .returning(STAFF_COLUMNS)
    .executeTakeFirstOrThrow();

export const addOwner = (trx: Trx, member: { shopId: string; userId: string; joinedAt: Date }) =>
  trx
    .insertInto('shopStaff')
    .values({ ...member, role: 'owner' })
    .execute();

export async function readShopLanguage(db: Db, id: string): Promise<string> {
  const shop = db.selectFrom('shops').select('language').where('id', '=', id);
  return (await shop.executeTakeFirstOrThrow()).language;
}
