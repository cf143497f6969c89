import type { Deletion } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { prepareAhead, type Placeholders } from '../../../db/prepare';
import { lockRows } from '../../../db/lock';
import { announce, transact } from '../../../db/transact';
import { Refusal } from '../../../http/refusal';
import { partyOf } from '../../../http/session';
import { addJob } from '../../../jobs/queue';
import type { Services } from '../../../services';
import { findReviewedShops, forgetReviewer } from '../../discovery/reviews/personal-data';
import { closeSessions } from '../auth/ended-sessions';
import { readUser } from '../auth/users';
import { rowsAround } from '../../repairs/parties';
import { publishRepairs } from '../../repairs/publish';
import { addShopEvent } from '../../repairs/shop-events';
import { isUnstarted, readConsequences, type Consequences } from './consequences';
import { describeConsequences, erasureTimes } from './describe';
import { endRepair } from './end-repair';
import { leaveShop } from './leave-shop';
import { deletionMailQueue } from './send-mail';

type NewRequest = Record<'requestedAt' | 'eraseFrom' | 'eraseBy', Date> & {
  userId: string;
  closedShopId: string | null;
};

const storeRequest = prepareAhead((db, request: Placeholders<NewRequest>) => {
  const { userId, closedShopId, requestedAt, eraseFrom, eraseBy } = request;
  return db
    .with('silenced', (creator) =>
      creator
        .updateTable('users')
        .set({ notifyEnabled: false, pushToken: null })
        .where('id', '=', userId),
    )
    .with('unshared', (creator) => creator.deleteFrom('deviceShares').where('ownerId', '=', userId))
    .insertInto('deletionRequests')
    .values({ userId, closedShopId, requestedAt, eraseFrom, eraseBy });
});

async function lockAccount(trx: Trx, { user, shop }: Consequences, now: Date): Promise<void> {
  const { id: userId, shopId } = user;
  const closedShopId = shop?.outcome === 'closes' ? shopId : null;
  await storeRequest(trx, { userId, closedShopId, requestedAt: now, ...erasureTimes(now) });
  await closeSessions(trx, (eb) => eb('userId', '=', userId), 'deleted', now);
  announce(trx, [partyOf(user)]);
}

const markSideGone = prepareAhead(
  (_, { partyId }: Placeholders<{ partyId: string }>) =>
    sql`
    update repair_sides as other set other_side_gone = true, version = other.version + 1
    from repair_sides as own
    where own.party_id = ${partyId} and other.repair_id = own.repair_id and other.role <> own.role
  `,
);

async function leaveRepairs(trx: Trx, consequences: Consequences, now: Date) {
  const { user, shop, repairs } = consequences;
  if (shop && shop.outcome !== 'closes') return;
  const partyId = partyOf(user);
  await markSideGone(trx, { partyId });
  await Promise.all(
    repairs.filter(isUnstarted).map(({ id }) => endRepair({ trx, now }, user, { id, partyId })),
  );
  const atShop = repairs.filter((repair) => !isUnstarted(repair));
  const ids = atShop.map(({ id }) => id);
  if (!shop) return publishRepairs(trx, { ids, partyId });
  await addShopEvent({ trx, shopId: partyId, actor: user, now }, ids, { kind: 'shop_closed' });
  for (const { id: repairId, customerId: userId } of atShop) {
    await addJob(
      trx,
      deletionMailQueue,
      { kind: 'stranded', userId, repairId, shopId: partyId },
      now,
    );
  }
}

/** No repair opens or moves without its customer's and its shop's locks, so one reading is enough. */
async function lockConsequences(trx: Trx, userId: string, clock: () => Date) {
  const [, user, reviewed] = await Promise.all([
    lockRows(trx, { users: [userId] }),
    readUser(trx, userId),
    findReviewedShops(trx, { userId }),
  ]);
  if (user.shopId) await lockRows(trx, { shops: [user.shopId] });
  const consequences = await readConsequences(trx, user, clock());
  const rows = rowsAround(consequences.repairs);
  await lockRows(trx, { ...rows, shops: [...rows.shops, ...reviewed.map(({ shopId }) => shopId)] });
  return consequences;
}

/** All that happens at once. Erasure follows by itself. */
export async function requestDeletion(
  services: Services,
  userId: string,
  agreedVersion?: string,
): Promise<Deletion> {
  return transact(services, async (trx) => {
    const consequences = await lockConsequences(trx, userId, services.clock);
    const now = services.clock();
    const deletion = describeConsequences(consequences, now);
    if (agreedVersion !== undefined && agreedVersion !== deletion.version) {
      throw new Refusal('deletion_changed');
    }
    await lockAccount(trx, consequences, now);
    await leaveShop(trx, consequences, now);
    await forgetReviewer(trx, { userId });
    await leaveRepairs(trx, consequences, now);
    await addJob(trx, deletionMailQueue, { kind: 'confirmation', userId }, now);
    return deletion;
  });
}
