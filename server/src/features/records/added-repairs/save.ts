import {
  isPastRepairDate,
  LIMITS,
  photoIdOf,
  type AddedRepair,
  type AddedRepairChange,
  type NewAddedRepair,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { checkExpected } from '../../../http/check-expected';
import { found, invalidField, Refusal, refuseField } from '../../../http/refusal';
import type { Services } from '../../../services';
import { readDevice } from '../devices/queries';
import { addedRepairsOf, ownAddedRepairs } from './queries';

/** Takes the owner's loose photos, and deletes those that the repair no longer names. */
async function setPhotos(trx: Trx, ownerId: string, { id, photoPaths }: AddedRepair) {
  const named = sql<boolean>`id = any(${photoPaths.map(photoIdOf)}::uuid[])`;
  const { numUpdatedRows } = await trx
    .updateTable('photos')
    .set({ addedRepairId: id })
    .where(named)
    .where('uploaderId', '=', ownerId)
    .where('repairId', 'is', null)
    .where((eb) => eb('addedRepairId', 'is', null).or('addedRepairId', '=', id))
    .executeTakeFirst();
  if (numUpdatedRows < photoPaths.length) throw refuseField('photo_missing', 'photoPaths');
  await trx
    .deleteFrom('photos')
    .where('addedRepairId', '=', id)
    .where((eb) => eb.not(named))
    .execute();
}

async function write(trx: Trx, ownerId: string, repair: AddedRepair, now: Date) {
  if (!isPastRepairDate(repair.date, now)) throw invalidField('date', 'repair_date_range');
  await trx
    .insertInto('addedRepairs')
    .values({ ...repair, ownerId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(repair).where('addedRepairs.ownerId', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  await setPhotos(trx, ownerId, repair);
  return repair;
}

export const putAddedRepair = (
  services: Services,
  ownerId: string,
  typed: NewAddedRepair & { id: string },
) =>
  transact(services, async (trx) => {
    const { deviceId, shopName = null, summary = null, photoPaths = [] } = typed;
    await lockRows(trx, { users: [ownerId] });
    await readDevice(trx, ownerId, deviceId);
    const others = await addedRepairsOf(trx, { ownerId, deviceId });
    const created = !others.some(({ id }) => id === typed.id);
    if (created && others.length >= LIMITS.addedRepairs) throw new Refusal('added_repair_limit');
    const repair = { ...typed, shopName, summary, photoPaths };
    return { created, repair: await write(trx, ownerId, repair, services.clock()) };
  });

export const changeAddedRepair = (
  services: Services,
  ownerId: string,
  id: string,
  { expected, ...change }: AddedRepairChange,
) =>
  transact(services, async (trx) => {
    await lockRows(trx, { users: [ownerId] });
    // Locked, so that a removal meanwhile is not undone.
    const stored = found(
      await ownAddedRepairs(trx, ownerId).where('id', '=', id).forUpdate().execute(),
    );
    checkExpected(stored, expected, change);
    return write(trx, ownerId, { ...stored, ...change }, services.clock());
  });
