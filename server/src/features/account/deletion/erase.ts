import { subMinutes } from 'date-fns/subMinutes';
import { sql, type Selectable } from 'kysely';
import { prepare, type Placeholders } from '../../../db/prepare';
import { withSettledLocks } from '../../../db/settled-locks';
import type { Tables } from '../../../db/tables';
import type { JobSource } from '../../../jobs/worker';
import type { Services } from '../../../services';
import { feedsOf, rowsAround } from '../../repairs/parties';
import { endStranded } from './end-repair';
import { eraseAccount } from './erase-account';
import { eraseFromRepairs } from './erase-repairs';
import { restartFeeds } from './restart-feeds';
import { findRepairsMentioning, readIdentifiers, readReach, shopsDealtWith } from './traces';

type Request = Selectable<Tables['deletionRequests']>;

const RETRY_MINUTES = 15;

/** Taking one puts off its next try, so neither a failure nor a crash holds up the others. */
const takeDue = prepare(
  (_, { now, triedBefore }: Placeholders<{ now: Date; triedBefore: Date }>) => sql<Request>`
    update deletion_requests set tried_at = ${now}, tries = tries + 1
    where id = (
      select id from deletion_requests as request
      where state = 'pending' and erase_from <= ${now} and erasure_due_at(request) <= ${now}
        and (tried_at is null or tried_at <= ${triedBefore})
      order by tries, erase_from limit 1 for update skip locked)
    returning *`,
);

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
      await endStranded(trx, request, clock());

      const changedIds = reach.map((repair) => repair.id);
      await restartFeeds(trx, feedsOf(reach), changedIds);
      await pending.set({ state: 'done', erasedAt: clock(), shopIds: [] }).execute();
    },
  });
}

export function erasureSource(services: Services): JobSource<Request> {
  const { db, clock, log } = services;
  return {
    name: 'erasure',
    jobsAtOnce: 2,
    async take() {
      const now = clock();
      return (await takeDue(db, { now, triedBefore: subMinutes(now, RETRY_MINUTES) }))[0];
    },
    run: (request) => erase(services, request),
    complete: () => Promise.resolve(),
    fail({ id, tries }) {
      log.error({ job: id, tries }, 'erasure failed');
      return Promise.resolve();
    },
  };
}
