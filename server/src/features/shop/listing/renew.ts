import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@mendlane/domain';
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
const STILL_RENEWING = { problem: 'hours_renewing', retryAfterSeconds: 30 } as const;

/** A shop that is locked is being saved, or renewed by another server, or can wait an hour. */
const renewBatch = (services: Services, ageMs: number, afterId: string) =>
  transact(services, async (trx) => {
    const now = services.clock();
    const shops = await trx
      .selectFrom('shops')
      .select(SHOP_COLUMNS)
      .where('id', '>', afterId)
      .where((eb) =>
        eb.or([
          eb('derivedAt', '<=', new Date(now.getTime() - ageMs)),
          eb('derivedAt', '>', new Date(now.getTime() + HOUR_MS)),
        ]),
      )
      .orderBy('id')
      .limit(BATCH_SHOPS)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    await saveSearchColumns(trx, shops, now);
    return shops[BATCH_SHOPS - 1]?.id;
  });

/**
 * Renews each timetable as it turns a day old. After a long stop the server opens without waiting
 * for that, so a search that reads timetables first awaits the returned function.
 */
export function keepTimetables(app: App, services: Services): () => Promise<void> {
  let stopped = false;
  let caughtUp = false;
  let catchingUp: Promise<void> | undefined;
  let renewing = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  async function renewFrom(ageMs: number) {
    let afterId: string | undefined = LOWEST_ID;
    while (afterId && !stopped) afterId = await renewBatch(services, ageMs, afterId);
  }

  async function catchUp() {
    if (caughtUp) return;
    await (catchingUp ??= renewFrom(TOO_OLD_TO_SERVE_MS).finally(() => (catchingUp = undefined)));
    caughtUp = true;
  }

  function renewInBackground() {
    renewing = renewing
      .then(catchUp)
      .then(() => renewFrom(TIMETABLE_LIFE_MS))
      .catch((error: unknown) => {
        services.log.warn({ err: error }, 'timetables not renewed');
      });
  }

  app.addHook('onReady', (done) => {
    renewInBackground();
    timer = setInterval(renewInBackground, HOUR_MS);
    done();
  });
  app.addHook('onClose', async () => {
    stopped = true;
    clearInterval(timer);
    await renewing;
  });

  return async () => {
    if (!caughtUp) await Promise.race([catchUp(), sleep(PATIENCE_MS, null, { ref: false })]);
    if (!caughtUp) throw new Refusal('unavailable', STILL_RENEWING);
  };
}
