import { canMove, type Status, type User } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { dateText } from '../../../db/date-text';
import { prepare, type Placeholders } from '../../../db/prepare';
import { found } from '../../../http/refusal';
import { holderId, visibleRepairs } from '../../repairs/access';
import { awaitingClaim } from '../../repairs/derived/columns';
import { readVisibleShop } from '../../shop/queries';
import { membersOf } from '../../team/queries';

export const isUnstarted = ({ status }: { status: Status }): boolean =>
  canMove(status, 'cancelled', 'customer');

const findOpenRepairs = prepare((db, { partyId }: Placeholders<{ partyId: string }>) =>
  visibleRepairs(db, partyId)
    .select(['id', 'reference', 'status', 'device', 'shop', 'pickupCode', 'shopId'])
    .select([holderId.as('customerId'), awaitingClaim.as('awaitingClaim')])
    .where((eb) => eb.ref('side.active'))
    .orderBy('createdAt')
    .orderBy('id'),
);

export const openRepairsOf = (db: Db, partyId: string) => findOpenRepairs(db, { partyId });
export type OpenRepair = Awaited<ReturnType<typeof openRepairsOf>>[number];

async function readShopFate(db: Db, shopId: string, userId: string) {
  const { name, phone } = await readVisibleShop(db, shopId, { shopId });
  const others = await membersOf(db, shopId)
    .where('users.id', '<>', userId)
    .orderBy('joinedAt')
    .orderBy('users.id')
    .execute();
  const shop = { id: shopId, name, phone, heir: null };
  if (others.some(({ role }) => role === 'owner')) return { ...shop, outcome: 'stays' } as const;
  const [heir] = others;
  if (heir) return { ...shop, outcome: 'passes', heir } as const;
  return { ...shop, outcome: 'closes' } as const;
}

const findWarranties = prepare((db, { userId, now }: Placeholders<{ userId: string; now: Date }>) =>
  visibleRepairs(db, userId)
    .select(['id', 'reference', 'status', 'device', 'shop'])
    .select(dateText('warrantyUntil').$notNull().as('warrantyUntil'))
    .where('status', '=', 'collected')
    .where(
      sql<boolean>`side.repair_id = any(array(
          select repair_id from record_index where party_id = ${userId} and warranty_ends_at > ${now}))`,
    )
    .orderBy('repairs.warrantyUntil')
    .orderBy('id'),
);

interface Leaver {
  userId: string;
  partyId: string;
  passedPhone: string | null;
  now: Date;
}

const countOf = (rows: ReturnType<typeof sql>) => sql<number>`(select count(*)::int from ${rows})`;

const findFacts = prepare((db, { userId, partyId, passedPhone, now }: Placeholders<Leaver>) =>
  db
    .selectFrom('users')
    .select([
      countOf(sql`record_index where party_id = ${partyId}`).as('records'),
      countOf(sql`devices where owner_id = ${userId}`).as('savedDevices'),
      countOf(sql`invites where shop_id = ${partyId} and expires_at > ${now}`).as('invites'),
      sql<boolean>`(${passedPhone} = any(phone || earlier_phones)) is true`.as('givesOwnPhone'),
    ])
    .where('id', '=', userId),
);

/** What a person's deletion would touch: their shop, and their own or their closing shop's repairs. */
export async function readConsequences(db: Db, user: User, now: Date) {
  const userId = user.id;
  const shop = user.shopId ? await readShopFate(db, user.shopId, userId) : null;
  // Whose repairs are left without them. Staff have none of their own.
  const partyId = shop?.outcome === 'closes' ? shop.id : userId;
  const passedPhone = shop?.outcome === 'passes' ? shop.phone : null;
  const [facts, warranties, repairs] = await Promise.all([
    findFacts(db, { userId, partyId, passedPhone, now }),
    findWarranties(db, { userId, now }),
    openRepairsOf(db, partyId),
  ]);
  return { user, shop, repairs, warranties, ...found(facts) };
}
export type Consequences = Awaited<ReturnType<typeof readConsequences>>;
