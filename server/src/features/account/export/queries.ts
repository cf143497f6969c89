import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { readSavedReplies } from '../../bench/saved-replies';
import { findFormerShops } from '../../discovery/reviews/personal-data';
import { visibleRepairs } from '../../repairs/access';
import { readOwnPrices } from '../../shop/prices/queries';
import { readVisibleShop } from '../../shop/queries';
import { isInviteFor } from '../../team/queries';
import { readDevices } from './devices';

/** An owner gets all its details and settings, which are theirs to give. */
async function readShop(db: Db, userId: string) {
  const place = await db
    .selectFrom('shopStaff')
    .select(['shopId', 'role', 'joinedAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!place) return null;
  const { shopId, ...membership } = place;
  const shop = await readVisibleShop(db, shopId, place);
  const { id, name, addressText, phone } = shop;
  if (place.role !== 'owner') return { id, name, addressText, phone, ...membership };
  const { items: savedReplies } = await readSavedReplies(db, id);
  return { ...shop, ...membership, prices: await readOwnPrices(db, shop), savedReplies };
}

export async function readAccount(db: Db, userId: string) {
  const profile = await db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'role', 'notifyEnabled', 'pushToken', 'createdAt'])
    .select(['notifyLevel', 'locale', 'earlierNames', 'earlierPhones', 'suspensionReason'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const signedInDevices = await db
    .selectFrom('sessions')
    .select(['deviceName', 'kind', 'borrowed', 'createdAt as signedInAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const emailChanges = await db
    .selectFrom('emailChanges')
    .select(['oldEmail', 'newEmail', 'changedAt'])
    .where('userId', '=', userId)
    .orderBy('changedAt')
    .execute();
  const shop = await readShop(db, userId);
  const formerShops = await findFormerShops(db, userId);
  const invites = await db
    .selectFrom('invites')
    .innerJoin('shops', 'shops.id', 'invites.shopId')
    .select(['shops.name as shop', 'sentAt', 'expiresAt'])
    .where(isInviteFor(profile))
    .orderBy('sentAt')
    .execute();
  return {
    profile,
    emailChanges,
    signedInDevices,
    ...(await readDevices(db, userId)),
    shop,
    formerShops,
    invites,
  };
}

export const findBookedRepairs = (db: Db, userId: string) =>
  visibleRepairs(db, userId)
    .select(['repairs.id', 'reference', 'messageCount'])
    .select(sql<string[]>`array(select id from photos where repair_id = repairs.id)`.as('photoIds'))
    .orderBy('repairs.createdAt')
    .execute();

export async function findLoosePhotoIds(db: Db, userId: string): Promise<string[]> {
  const loose = await db
    .selectFrom('photos')
    .select('id')
    .where('uploaderId', '=', userId)
    .where('repairId', 'is', null)
    .execute();
  return loose.map(({ id }) => id);
}

/** At every shop, past ones too. Counts alone, since the entries are about customers. */
export async function findWorkDays(db: Db, userId: string): Promise<unknown[]> {
  const { rows } = await sql`
    select to_char(entry.at at time zone 'UTC', 'YYYY-MM-DD') as day, shops.name as shop,
      count(*) filter (where kind = 'update')::int as updates,
      count(*) filter (where kind = 'message')::int as messages,
      count(*) filter (where kind = 'addendum')::int as addenda,
      count(*) filter (where kind = 'note')::int as notes
    from (
      select 'update' as kind, repair_id, at from status_events
        where by_user_id = ${userId} and by_role = 'staff'
      union all select 'message', repair_id, at from messages
        where sender_id = ${userId} and sender_role = 'staff'
      union all select 'addendum', repair_id, at from addenda
        where by_user_id = ${userId} and by_role = 'staff'
      union all select 'note', repair_id, at from staff_notes where by_user_id = ${userId}
    ) as entry
    join repairs on repairs.id = entry.repair_id
    join shops on shops.id = repairs.shop_id
    group by 1, shops.id
    order by 1, 2`.execute(db);
  return rows;
}
