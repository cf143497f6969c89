import { canMove, DAY_MS, ERASURE, type Deletion, type Status } from '@mendlane/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Db } from '../../../db/database';
import { partyOf } from '../../../http/session';
import { visibleRepairs } from '../../repairs/access';
import { readVisibleShop } from '../../shop/queries';
import { membersOf } from '../../team/queries';
import { readUser } from '../auth/users';

export const isUnstarted = ({ status }: { status: Status }): boolean =>
  canMove(status, 'cancelled', 'customer');

export const openRepairsOf = (db: Db, partyId: string) =>
  visibleRepairs(db, partyId)
    .select(['id', 'reference', 'status', 'device', 'shop', 'pickupCode', 'customerId', 'shopId'])
    .where((eb) => eb.ref('side.active'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
export type OpenRepair = Awaited<ReturnType<typeof openRepairsOf>>[number];

async function readShopFate(db: Db, shopId: string, userId: string) {
  const { name } = await readVisibleShop(db, shopId, { shopId });
  const others = await membersOf(db, shopId)
    .where('users.id', '<>', userId)
    .orderBy('joinedAt')
    .orderBy('users.id')
    .execute();
  const shop = { id: shopId, name, heir: null };
  if (others.some(({ role }) => role === 'owner')) return { ...shop, outcome: 'stays' } as const;
  const [heir] = others;
  if (heir) return { ...shop, outcome: 'passes', heir } as const;
  return { ...shop, outcome: 'closes' } as const;
}

/** What a person's deletion would touch: their shop, and their own or their closing shop's repairs. */
export async function readConsequences(db: Db, userId: string) {
  const user = await readUser(db, userId);
  const shop = user.shopId ? await readShopFate(db, user.shopId, userId) : null;
  const repairs = !shop || shop.outcome === 'closes' ? await openRepairsOf(db, partyOf(user)) : [];
  return { user, shop, repairs };
}
export type Consequences = Awaited<ReturnType<typeof readConsequences>>;

export const erasureTimes = (now: Date) => ({
  eraseFrom: addMilliseconds(now, ERASURE.days * DAY_MS),
  eraseBy: addMilliseconds(now, ERASURE.latestDays * DAY_MS),
});

export function describeConsequences({ shop, repairs }: Consequences, now: Date): Deletion {
  const cancelled = repairs.filter(isUnstarted);
  const atShop = repairs.filter((repair) => !isUnstarted(repair));
  const { eraseFrom, eraseBy } = erasureTimes(now);
  const times = { eraseFrom: eraseFrom.toISOString(), eraseBy: eraseBy.toISOString() };
  if (!shop) return { cancelled, atShop, shop: null, ...times };

  // Counts only, since staff may not read pickup codes.
  const counts = { requests: cancelled.length, devices: atShop.length };
  const { name, outcome, heir } = shop;
  const fate = { name, outcome, heirName: heir && (heir.name || heir.email), ...counts };
  return { cancelled: [], atShop: [], shop: fate, ...times };
}
