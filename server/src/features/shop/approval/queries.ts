import type { Db } from '../../../db/database';

/** `review` goes to support. A trigger on `shops` queues the others, for the owner. */
export type ApprovalMail = Record<'shopId', string> & {
  kind: 'review' | 'approved' | 'turnedDown' | 'suspended';
};

export const findOwnedShop = (db: Db, shopId: string) =>
  db
    .selectFrom('shops')
    .innerJoin('shopStaff', 'shopStaff.shopId', 'shops.id')
    .innerJoin('users', 'users.id', 'shopStaff.userId')
    .select(['shops.id', 'shops.name', 'shops.addressText', 'shops.country', 'shops.phone'])
    .select(['users.name as ownerName', 'users.email as ownerEmail', 'users.locale'])
    .where('shops.id', '=', shopId)
    .where('shopStaff.role', '=', 'owner')
    .executeTakeFirst();
