import { addDaysToDate, earliestDateAt, LIMITS, warrantyReminderAt } from '@mendlane/domain';
import { max } from 'date-fns/max';
import { sql } from 'kysely';
import type { Db, Trx } from '../../db/database';
import { dateText } from '../../db/date-text';
import { transact } from '../../db/transact';
import { addJob } from '../../jobs/queue';
import type { Services } from '../../services';
import { warrantyMailQueue } from './warranty-mail';

const BATCH = 200;

/** A repair with no account is passed over, and found again if it is claimed in time. */
const findEnding = (db: Db, from: string, to: string) =>
  db
    .selectFrom('repairs')
    .innerJoin('repairSides as side', 'side.repairId', 'repairs.id')
    .innerJoin('users', 'users.id', 'side.partyId')
    .select(['side.repairId', 'users.id as userId', 'repairs.shopId', 'repairs.shop'])
    .select(dateText('warrantyUntil').$notNull().as('warrantyUntil'))
    .where(
      sql<boolean>`warranty_until between ${from} and ${to}
        and not exists (select from warranty_reminders where repair_id = repairs.id)`,
    )
    .where('users.role', '=', 'customer')
    .where('users.notifyEnabled', '=', true)
    .where('users.notifyLevel', '=', 'all')
    .limit(BATCH)
    .execute();

type Ending = Awaited<ReturnType<typeof findEnding>>[number];

async function queueOnce(trx: Trx, ending: Ending, now: Date) {
  const { shop, warrantyUntil, ...ids } = ending;
  const noted = await trx
    .insertInto('warrantyReminders')
    .values({ repairId: ids.repairId, lastDay: warrantyUntil })
    .onConflict((conflict) => conflict.doNothing())
    .returning('repairId')
    .executeTakeFirst();
  if (!noted) return;
  const dueAt = max([now, warrantyReminderAt(warrantyUntil, shop.timezone)]);
  await addJob(trx, warrantyMailQueue, ids, dueAt);
}

/**
 * Looks for warranties that are about to end. A job from the day of collection would wait for
 * months, and miss the repairs that join an account later.
 */
export async function queueWarrantyReminders(services: Services): Promise<void> {
  const { db, clock } = services;
  const from = earliestDateAt(clock());
  const to = addDaysToDate(from, LIMITS.warrantyReminderDays + 2);
  await db.deleteFrom('warrantyReminders').where('lastDay', '<', from).execute();
  for (let more = true; more;) {
    const batch = await findEnding(db, from, to);
    await transact(services, async (trx) => {
      for (const ending of batch) await queueOnce(trx, ending, clock());
    });
    more = batch.length === BATCH;
  }
}
