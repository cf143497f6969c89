import { DAY_MS, HOUR_MS } from '@mendlane/domain';
import type { Services } from '../../services';
import { LOWEST_ID, SHOP_COLUMNS } from './queries';
import { saveSearchColumns } from './search-columns';
import { TIMETABLE_LIFE_MS } from './timetable';

const BATCH_SHOPS = 100;
// A younger timetable still covers the coming week, so a server need not wait for its renewal.
const TOO_OLD_TO_SERVE_MS = 7 * DAY_MS;

/** A shop that is locked is being saved, or renewed by another server, or can wait an hour. */
const renewBatch = ({ db, clock }: Services, ageMs: number, afterId: string) =>
  db.transaction().execute(async (trx) => {
    const now = clock();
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

/** Catches up, then renews each timetable as it turns a day old. Gives the way to stop. */
export async function keepTimetables(services: Services): Promise<() => Promise<void>> {
  let stopped = false;
  async function renewFrom(ageMs: number) {
    let afterId: string | undefined = LOWEST_ID;
    while (afterId && !stopped) afterId = await renewBatch(services, ageMs, afterId);
  }

  let renewing = renewFrom(TOO_OLD_TO_SERVE_MS);
  function renewInBackground() {
    renewing = renewing
      .then(() => renewFrom(TIMETABLE_LIFE_MS))
      .catch((error: unknown) => {
        services.log.warn({ err: error }, 'timetables not renewed');
      });
  }
  await renewing;
  renewInBackground();
  const timer = setInterval(renewInBackground, HOUR_MS);

  return () => {
    stopped = true;
    clearInterval(timer);
    return renewing;
  };
}
