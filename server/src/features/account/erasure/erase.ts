import { ERASED_NAME, MINUTE_MS } from '@mendlane/domain';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../../db/database';
import { lockRows } from '../../../db/lock';
import { withSettledLocks } from '../../../db/settled-locks';
import type { Tables } from '../../../db/tables';
import { transact } from '../../../db/transact';
import type { Services } from '../../../services';
import { rowsAround } from '../../repairs/parties';
import { openRepairsOf } from '../deletion/consequences';
import { endRepair } from '../deletion/end-repair';
import { eraseAccount } from './account';
import { eraseBatch, findOwnUnerased, findUnerased, inBatches } from './batches';
import { readIdentifiers, redactorsFor, type Subject } from './identifiers';
import { forgetPastSequences, restartShopFeeds } from './restart-feeds';
import { eraseFromShopPages } from './shop-page';

type Request = Selectable<Tables['deletionRequests']>;

/** Well within a job's hold, and it lets other erasures take their turn. */
const TURN_MS = MINUTE_MS;

const updateRequest = (db: Db, userId: string) =>
  db.updateTable('deletionRequests').where('userId', '=', userId).where('state', '=', 'pending');

/** The identifiers are saved first, since each batch destroys some of their sources. */
async function begin(db: Db, { userId, closedShopId, identifiers }: Request): Promise<Subject> {
  const known = identifiers ?? (await readIdentifiers(db, userId));
  await updateRequest(db, userId).set({ identifiers: known }).execute();
  return { userId, closedShopId, known, redact: redactorsFor(known) };
}

/** Nobody is left to finish a closed shop's repairs, so they end with its last member's erasure. */
async function endRepairsOfClosedShop(services: Services, { userId, closedShopId }: Subject) {
  if (!closedShopId) return;
  for (const repair of await openRepairsOf(services.db, closedShopId)) {
    await transact(services, async (trx) => {
      await lockRows(trx, rowsAround([repair]));
      const key = { id: repair.id, partyId: closedShopId };
      await endRepair({ trx, now: services.clock() }, { id: userId, name: ERASED_NAME }, key);
    });
  }
}

async function restartStaleShops(services: Services, { userId }: Subject) {
  const { staleShopIds } = await services.db
    .selectFrom('deletionRequests')
    .select('staleShopIds')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  for (const shopId of staleShopIds) {
    await forgetPastSequences(services.db, shopId);
    await transact(services, async (trx) => {
      await lockRows(trx, { users: [userId], shops: [shopId] });
      await restartShopFeeds(trx, [shopId]);
      await updateRequest(trx, userId)
        .set({ staleShopIds: sql`array_remove(stale_shop_ids, ${shopId})` })
        .execute();
    });
  }
}

/** Every write to the person's repairs takes their lock, so none can slip in behind this. */
const finish = (services: Services, subject: Subject) =>
  withSettledLocks(services, {
    read: async (trx) => [...inBatches(await findOwnUnerased(trx, subject))],
    rowsOf: ([writtenSince = []]) => rowsAround(writtenSince, subject),
    async act(trx, [writtenSince = [], tooMany]) {
      if (tooMany) return false;
      const { userId, known } = subject;
      const pending = updateRequest(trx, userId);
      // Another process may have finished first, and the address be someone's again.
      if (!(await pending.set({ identifiers: null }).returning('id').executeTakeFirst())) {
        return true;
      }
      await eraseBatch(trx, subject, writtenSince);
      await restartShopFeeds(trx, rowsAround(writtenSince).shops);
      await eraseAccount(services, trx, { userId, email: known.email });
      await pending.set({ state: 'done', erasedAt: services.clock(), staleShopIds: [] }).execute();
      return true;
    },
  });

/** Works in short transactions, each safe to repeat. False if it stopped with more to do. */
export async function erase(services: Services, request: Request): Promise<boolean> {
  const subject = await begin(services.db, request);
  await eraseFromShopPages(services, subject);

  const unerased = await findUnerased(services.db, subject);
  const turnEnds = performance.now() + TURN_MS;
  for (const batch of inBatches(unerased)) {
    if (services.closing.aborted || performance.now() > turnEnds) return false;
    await transact(services, async (trx) => {
      const { users, repairs } = rowsAround(batch, subject);
      await lockRows(trx, { users, repairs });
      await eraseBatch(trx, subject, batch);
    });
  }

  await endRepairsOfClosedShop(services, subject);
  await restartStaleShops(services, subject);
  return finish(services, subject);
}
