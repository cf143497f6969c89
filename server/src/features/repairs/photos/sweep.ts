import { LIMITS } from '@mendlane/domain';
import { subHours } from 'date-fns/subHours';
import type { Services } from '../../../services';

export const staleBefore = (now: Date): Date => subHours(now, LIMITS.loosePhotoHours);

/** Deletes the uploads that were never attached. */
export async function sweepLoosePhotos({ db, clock }: Services): Promise<void> {
  const stale = db
    .selectFrom('photos')
    .select('id')
    .where('repairId', 'is', null)
    .where('addedRepairId', 'is', null)
    .where('uploadedAt', '<=', staleBefore(clock()))
    .forUpdate()
    .skipLocked();
  await db.deleteFrom('photos').where('id', 'in', stale).execute();
}
