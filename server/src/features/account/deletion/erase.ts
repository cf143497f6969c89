import { MINUTE_MS } from '@mendlane/domain';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { sql, type Selectable } from 'kysely';
import { withSettledLocks } from '../../../db/settled-locks';
import type { Tables } from '../../../db/tables';
import type { Queue } from '../../../jobs/queue';
import type { Services } from '../../../services';
import { rowsAround } from '../../repairs/parties';
import { endRepairsOfClosedShop } from './end-repair';
import { eraseAccount } from './erase-account';
import { eraseFromRepairs } from './erase-repairs';
import { restartFeeds } from './restart-feeds';
import { findRepairsMentioning, readIdentifiers, readReach, shopsDealtWith } from './traces';

type Request = Selectable<Tables['deletionRequests']>;

async function erase(services: Services, request: Request): Promise<void> {
  const { db, clock } = services;
  const { id, userId, closedShopId } = request;
  const shopIds = [...request.shopIds, ...(await shopsDealtWith(db, userId))];
  // This reads all of those shops' repairs, so it is done before anything is locked.
  const mentions = await findRepairsMentioning(db, shopIds, await readIdentifiers(db, userId));

  await withSettledLocks(services, {
    read: (trx) => readReach(trx, request, mentions),
    rowsOf: (reach) => rowsAround(reach, { userId, shopId: closedShopId }),
    async act(trx, reach) {
      const pending = trx
        .updateTable('deletionRequests')
        .where('id', '=', id)
        .where('state', '=', 'pending');
      if (!(await pending.set({ shopIds }).returning('id').executeTakeFirst())) return;
      await sql`select declare_erasure(${userId})`.execute(trx);

      const known = await readIdentifiers(trx, userId);
      await eraseFromRepairs(trx, request, known, reach);
      await sql`
        update shops set phone = null
        where id = ${closedShopId} and phone = any(${known.phones})`.execute(trx);
      await eraseAccount(services, trx, { userId, email: known.email });
      await endRepairsOfClosedShop(trx, request, clock());

      const { users, shops, repairs } = rowsAround(reach);
      await restartFeeds(trx, [...users, ...shops], repairs);
      await pending.set({ state: 'done', erasedAt: clock(), shopIds: [] }).execute();
    },
  });
}

/** Filled by the trigger on `deletion_requests`. */
export const erasureQueue: Queue<{ requestId: string }> = {
  name: 'erasure',
  jobsAtOnce: 2,
  async run(services, { data }) {
    const now = services.clock();
    const request = await services.db
      .selectFrom('deletionRequests as request')
      .selectAll()
      .select(sql<Date>`erasure_due_at(request)`.as('dueAt'))
      .where('id', '=', data.requestId)
      .executeTakeFirst();
    if (request?.state !== 'pending') return null;
    // It waits for a device, which may be collected before the last day.
    if (request.dueAt > now) return min([request.dueAt, addHours(now, 1)]);
    await erase(services, request);
    return null;
  },
  onFailure({ log }, { id, tries }) {
    log.error({ job: id, tries }, 'erasure failed');
    return 15 * MINUTE_MS;
  },
};
