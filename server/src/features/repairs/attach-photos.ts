import { randomUUID } from 'node:crypto';
import { photoIdOf, photoPathOf } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { refuseField } from '../../http/refusal';
import type { LockedRepair } from './locked-repair';
import { visiblePhotos } from './visible-photos';

interface Attachment {
  repairId: string;
  userId: string;
  partyId: string;
  /** The request's field that names the photos. */
  field: string;
}

interface Reservation {
  /** What the photos will be called on the repair. */
  paths: string[];
  /** Call once the repair's row exists. */
  attach: () => Promise<void>;
}

async function reservePhoto(trx: Trx, attachment: Attachment, path: string) {
  const { repairId, userId, field } = attachment;
  const photo = await visiblePhotos(trx, attachment)
    .select(['id', 'repairId', 'addedRepairId'])
    .where('id', '=', photoIdOf(path))
    .where('uploaderId', '=', userId)
    // The sweep passes over a locked photo.
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => refuseField('photo_missing', field));

  const isLoose = photo.repairId === null && photo.addedRepairId === null;
  if (isLoose || photo.repairId === repairId) {
    return { path, write: trx.updateTable('photos').set({ repairId }).where('id', '=', photo.id) };
  }
  // A photo from another repair gets a new id for the same bytes, so that two shops share no path.
  const id = randomUUID();
  const copy = sql`
    select ${id}::uuid, ${repairId}::uuid, uploader_id, digest, uploaded_at
    from photos where id = ${photo.id}`;
  const write = trx
    .insertInto('photos')
    .columns(['id', 'repairId', 'uploaderId', 'digest', 'uploadedAt'])
    .expression(copy);
  return { path: photoPathOf(id), write };
}

/** Checks that the photos are the user's own, and holds them until the transaction ends. */
export async function reservePhotos(
  trx: Trx,
  attachment: Attachment,
  paths: string[] = [],
): Promise<Reservation> {
  const reserved: Awaited<ReturnType<typeof reservePhoto>>[] = [];
  for (const path of paths) reserved.push(await reservePhoto(trx, attachment, path));
  return {
    paths: reserved.map(({ path }) => path),
    async attach() {
      for (const { write } of reserved) await write.execute();
    },
  };
}

/** Attaches the actor's photos to an open repair, and gives their paths on it. */
export async function attachPhotos(
  { trx, repair, actor }: LockedRepair,
  field: string,
  paths?: string[],
): Promise<string[]> {
  const attachment = { repairId: repair.id, partyId: repair.partyId, userId: actor.id, field };
  const reservation = await reservePhotos(trx, attachment, paths);
  await reservation.attach();
  return reservation.paths;
}
