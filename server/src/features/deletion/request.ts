import type { Deletion } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { withSettledLocks } from '../../db/settled-locks';
import type { Services } from '../../services';
import { NOTICES } from '../notices/send';
import { ownerOf } from '../repairs/access';
import { rowsAround } from '../repairs/parties';
import { publishRepairs } from '../repairs/publish';
import { teamMailJob } from '../team/send-mail';
import { endRepair } from './end-repair';
import { leaveShop } from './leave-shop';
import { deletionMailJob } from './send-mail';
import { describeStakes, erasureTimes, isUnstarted, readStakes, type Stakes } from './stakes';

async function lockAccount(trx: Trx, { user, shop }: Stakes, now: Date): Promise<void> {
  const { id: userId, shopId } = user;
  const closedShopId = shop?.outcome === 'closes' ? shopId : null;
  await trx
    .insertInto('deletionRequests')
    .values({
      userId,
      requestedAt: now,
      shopIds: shopId ? [shopId] : [],
      closedShopId,
      ...erasureTimes(now),
    })
    .execute();
  await trx
    .updateTable('users')
    .set({ notifyEnabled: false, pushToken: null })
    .where('id', '=', userId)
    .execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}

const markSideGone = (trx: Trx, ownerId: string) =>
  sql`
    update repair_sides as other set other_side_gone = true, version = other.version + 1
    from repair_sides as own
    where own.owner_id = ${ownerId} and other.repair_id = own.repair_id and other.role <> own.role
  `.execute(trx);

async function leaveRepairs({ jobs }: Services, trx: Trx, stakes: Stakes, now: Date) {
  const { user, shop, repairs } = stakes;
  if (shop && shop.outcome !== 'closes') return;
  const ownerId = ownerOf(user);
  await markSideGone(trx, ownerId);
  for (const { id } of repairs.filter(isUnstarted)) {
    await endRepair({ trx, now }, user, { id, ownerId });
  }
  const atShop = repairs.filter((repair) => !isUnstarted(repair));
  await publishRepairs(trx, { ids: atShop.map(({ id }) => id) });
  if (!shop) return;
  for (const { id, customerId } of atShop) {
    await jobs.add(trx, deletionMailJob, { kind: 'stranded', userId: customerId, repairId: id });
  }
}

const rowsOf = ({ user, repairs }: Stakes) =>
  rowsAround(repairs, { userId: user.id, shopId: user.shopId });

/** All that happens at once. Erasure follows by itself. */
export async function requestDeletion(services: Services, userId: string): Promise<Deletion> {
  const { db, clock, changes, jobs } = services;
  const done = await withSettledLocks(db, {
    read: (trx) => readStakes(trx, userId),
    rowsOf,
    async act(trx, stakes) {
      const now = clock();
      await lockAccount(trx, stakes, now);
      await leaveShop(services, trx, stakes);
      await leaveRepairs(services, trx, stakes, now);
      await jobs.add(trx, deletionMailJob, { kind: 'confirmation', userId });
      return { stakes, now };
    },
  });
  const { users, shops } = rowsOf(done.stakes);
  changes.announce([...users, ...shops]);
  for (const job of [deletionMailJob, teamMailJob, NOTICES]) jobs.wake(job);
  return describeStakes(done.stakes, done.now);
}
