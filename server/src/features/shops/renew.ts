import { HOUR_MS } from '@mendlane/domain';
import type { Services } from '../../services';
import { LOWEST_ID, SHOP_COLUMNS } from './queries';
import { saveSearchColumns } from './search-columns';
import { TIMETABLE_LIFE_MS } from './timetable';

const BATCH_SHOPS = 100;

/** A shop that is locked is being saved, or renewed by another server, or can wait an hour. */
const renewBatch = ({ db, clock }: Services, afterId: string) =>
  db.transaction().execute(async (trx) => {
    const now = clock();
    const shops = await trx
      .selectFrom('shops')
      .select(SHOP_COLUMNS)
      .where('id', '>', afterId)
      .where((eb) =>
        eb.or([
          eb('derivedAt', '<=', new Date(now.getTime() - TIMETABLE_LIFE_MS)),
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
  async function renewAll() {
    let afterId: string | undefined = LOWEST_ID;
    while (afterId && !stopped) afterId = await renewBatch(services, afterId);
  }

  let renewing = renewAll();
  await renewing;
  const timer = setInterval(() => {
    renewing = renewing.then(renewAll).catch((error: unknown) => {
      services.log.warn({ err: error }, 'timetables not renewed');
    });
  }, HOUR_MS);

  return () => {
    stopped = true;
    clearInterval(timer);
    return renewing;
  };
}
