import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@mendlane/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Db } from '../../../db/database';
import { transact } from '../../../db/transact';
import { Refusal } from '../../../http/refusal';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { LOWEST_ID, SHOP_COLUMNS } from './columns';
import { saveSearchColumns } from './search-columns';
import { TIMETABLE_LIFE_MS } from './timetable';

const BATCH_SHOPS = 100;
// A younger timetable still covers the coming week, so a search need not wait for its renewal.
const TOO_OLD_TO_SERVE_MS = 7 * DAY_MS;
const PATIENCE_MS = 3000;
const LOOK_EVERY_MS = 500;
const LEFTOVER_WAIT_MS = 10_000;
const STILL_RENEWING = { problem: 'hours_renewing', retryAfterSeconds: 30 } as const;

const shopsOlderThan = (db: Db, now: Date, ageMs: number) =>
  db
    .selectFrom('shops')
    .where((eb) =>
      eb.or([
        eb('derivedAt', '<=', addMilliseconds(now, -ageMs)),
        eb('derivedAt', '>', addMilliseconds(now, HOUR_MS)),
      ]),
    );

const isAnyOlder = async ({ db, clock }: Services, ageMs: number) =>
  (await shopsOlderThan(db, clock(), ageMs).select('id').limit(1).execute()).length > 0;

const renewBatch = (services: Services, ageMs: number, afterId: string) =>
  transact(services, async (trx) => {
    const now = services.clock();
    const shops = await shopsOlderThan(trx, now, ageMs)
      .select(SHOP_COLUMNS)
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(BATCH_SHOPS)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    await saveSearchColumns(trx, shops, now);
    return shops[BATCH_SHOPS - 1]?.id;
  });

/** Renews each timetable that is a day old. It comes back soon for any shop that it had to leave. */
export async function renewTimetables(services: Services): Promise<Date | null> {
  const { clock, closing } = services;
  for (const ageMs of [TOO_OLD_TO_SERVE_MS, TIMETABLE_LIFE_MS]) {
    let afterId: string | undefined = LOWEST_ID;
    while (afterId && !closing.aborted) afterId = await renewBatch(services, ageMs, afterId);
  }
  const hasLeftovers = await isAnyOlder(services, TIMETABLE_LIFE_MS);
  return hasLeftovers ? addMilliseconds(clock(), LEFTOVER_WAIT_MS) : null;
}

/**
 * After a long stop the server opens without waiting for the renewal, so a search that reads
 * timetables first awaits the returned function.
 */
export function awaitingTimetables(app: App, services: Services): () => Promise<void> {
  let behind = true;
  const isBehind = async () => (behind &&= await isAnyOlder(services, TOO_OLD_TO_SERVE_MS));
  app.addHook('onReady', async () => {
    await isBehind();
  });
  return async () => {
    for (let waited = 0; await isBehind(); waited += LOOK_EVERY_MS) {
      if (waited >= PATIENCE_MS) throw new Refusal('unavailable', STILL_RENEWING);
      await sleep(LOOK_EVERY_MS);
    }
  };
}
