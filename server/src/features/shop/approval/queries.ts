import { type Selectable } from 'kysely';
import type { Db, Trx } from '../../../db/database';
import type { Tables } from '../../../db/tables';

export type ShopNotice = Selectable<Tables['shopNotices']>;

/** The other kinds are queued by the trigger on `shops.approved`. */
export const askForReview = (trx: Trx, shopId: string) =>
  trx.insertInto('shopNotices').values({ shopId, kind: 'review' }).execute();

export const findOwnedShop = (db: Db, shopId: string) =>
  db
    .selectFrom('shops')
    .innerJoin('shopStaff', 'shopStaff.shopId', 'shops.id')
    .innerJoin('users', 'users.id', 'shopStaff.userId')
    .select(['shops.id', 'shops.name', 'shops.addressText', 'shops.country', 'shops.phone'])
    .select(['users.name as ownerName', 'users.email as ownerEmail'])
    .where('shops.id', '=', shopId)
    .where('shopStaff.role', '=', 'owner')
    .executeTakeFirst();
export type OwnedShop = NonNullable<Awaited<ReturnType<typeof findOwnedShop>>>;
