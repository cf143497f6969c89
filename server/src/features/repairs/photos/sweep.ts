import { HOUR_MS, LIMITS } from '@mendlane/domain';
import { subHours } from 'date-fns/subHours';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';

export const staleBefore = (now: Date): Date => subHours(now, LIMITS.loosePhotoHours);

export async function clearStalePhotos({
  db,
  clock,
  log,
}: Pick<Services, 'db' | 'clock' | 'log'>): Promise<void> {
  const stale = db
    .selectFrom('photos')
    .select('id')
    .where('repairId', 'is', null)
    .where('uploadedAt', '<=', staleBefore(clock()))
    .forUpdate()
    .skipLocked();
  try {
    await db.deleteFrom('photos').where('id', 'in', stale).execute();
  } catch (error) {
    log.warn({ err: error }, 'loose photos not cleared');
  }
}

/** Clears the uploads that were never attached, as the server starts and then every hour. */
export function sweepLoosePhotos(app: App, services: Services): void {
  let timer: NodeJS.Timeout | undefined;
  let sweeping: Promise<void> | undefined;

  app.addHook('onReady', async () => {
    await clearStalePhotos(services);
    timer = setInterval(() => {
      sweeping = clearStalePhotos(services);
    }, HOUR_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await sweeping;
  });
}
