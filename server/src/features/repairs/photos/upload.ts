import { createHash } from 'node:crypto';
import { LIMITS, problem } from '@mendlane/domain';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import { spendDailyQuota } from '../../../db/daily-quota';
import type { Db, Trx } from '../../../db/database';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { refuseField, refuseUntil } from '../../../http/refusal';
import type { Services } from '../../../services';
import { redrawPhoto } from './redraw';
import { staleBefore } from './sweep';
import type { Upload } from './upload-form';

async function isRepeat(db: Db, uploaderId: string, id: string): Promise<boolean> {
  const [earlier] = await db
    .selectFrom('photos')
    .select('uploaderId')
    .where('id', '=', id)
    .execute();
  if (earlier && earlier.uploaderId !== uploaderId) throw refuseField('id_taken', 'id');
  return earlier !== undefined;
}

async function checkRoom(db: Db, uploaderId: string, now: Date): Promise<void> {
  const nextToLapse = await db
    .selectFrom('photos')
    .select('uploadedAt')
    .where('uploaderId', '=', uploaderId)
    .where('repairId', 'is', null)
    .where('addedRepairId', 'is', null)
    .where('uploadedAt', '>', staleBefore(now))
    .orderBy('uploadedAt', 'desc')
    .offset(LIMITS.loosePhotos - 1)
    .limit(1)
    .executeTakeFirst();
  if (!nextToLapse) return;
  const until = addHours(nextToLapse.uploadedAt, LIMITS.loosePhotoHours);
  throw refuseUntil(until, now, problem('unsent_photo_limit', { limit: LIMITS.loosePhotos }));
}

async function storeBytes(
  trx: Trx,
  uploaderId: string,
  redrawn: Record<'image' | 'thumbnail', Buffer>,
): Promise<Buffer> {
  const digest = createHash('sha256').update(uploaderId).update(redrawn.image).digest();
  await trx
    .insertInto('photoBytes')
    .values({ digest, ...redrawn })
    // Changes nothing, but locks the row, so that a sweep cannot take it meanwhile.
    .onConflict((conflict) =>
      conflict.column('digest').doUpdateSet({ digest }).where(sql.lit(false)),
    )
    .execute();
  return digest;
}

/** Stores a loose photo, unless its uploader has sent that id before. */
export async function uploadPhoto(
  services: Services,
  uploaderId: string,
  { id, photo }: Upload,
): Promise<{ created: boolean }> {
  const { db, clock } = services;
  // Both checks run twice: here to spare the decoding, and under the lock to be sure.
  if (await isRepeat(db, uploaderId, id)) return { created: false };
  await checkRoom(db, uploaderId, clock());
  const redrawn = await redrawPhoto(photo);

  return transact(services, async (trx) => {
    await lockRows(trx, { users: [uploaderId] });
    if (await isRepeat(trx, uploaderId, id)) return { created: false };
    await checkRoom(trx, uploaderId, clock());
    await spendDailyQuota(services, trx, 'uploads', uploaderId);
    const digest = await storeBytes(trx, uploaderId, redrawn);
    await trx
      .insertInto('photos')
      .values({ id, uploaderId, uploadedAt: clock(), digest })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => refuseField('id_taken', 'id'));
    return { created: true };
  });
}
