import {
  devicesWithSerial,
  isSameModel,
  isSameSerial,
  LIMITS,
  problem,
  repairsOfDevice,
  serialOf,
  type Device,
} from '@mendlane/domain';
import type { Db, Trx } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import { invalidField } from '../../../http/refusal';
import { visibleRepairs } from '../../repairs/access';
import { filedDeviceId } from '../../repairs/projection';
import { publishSide } from '../../repairs/publish';
import { devicesOf } from './queries';

type Owner = Placeholders<{ ownerId: string }>;

const repairsOf = prepare((db, { ownerId }: Owner) =>
  visibleRepairs(db, ownerId)
    .select(['repairs.id', 'repairs.device', filedDeviceId.as('deviceId')])
    .orderBy('repairs.createdAt', 'desc'),
);

const earlierSerialsOf = prepare((db, { ownerId }: Owner) =>
  db.selectFrom('earlierSerials').select(['deviceId', 'serial']).where('ownerId', '=', ownerId),
);

export const readOwned = async (db: Db, ownerId: string) => ({
  ownerId,
  devices: await devicesOf(db, { ownerId }),
  repairs: await repairsOf(db, { ownerId }),
  earlierSerials: await earlierSerialsOf(db, { ownerId }),
});
export type Owned = Awaited<ReturnType<typeof readOwned>>;

/** Only the owner's side of each repair changes. The caller holds the owner's lock. */
export async function fileUnder(
  trx: Trx,
  { ownerId, deviceId }: { ownerId: string; deviceId: string },
  repairs: { id: string }[],
): Promise<void> {
  for (const { id } of repairs) {
    await trx
      .updateTable('repairSides')
      .set({ filedUnder: deviceId })
      .where('repairId', '=', id)
      .where('partyId', '=', ownerId)
      .execute();
    await publishSide(trx, { id, partyId: ownerId });
  }
}

/** Gives a device the repairs that were left behind when one with its serial was removed. */
export async function adoptRepairs(trx: Trx, owned: Owned, device: Device): Promise<void> {
  const saved = new Set([device, ...owned.devices].map(({ id }) => id));
  const left = repairsOfDevice(device, owned).certain.filter((one) => !saved.has(one.deviceId));
  await fileUnder(trx, { ownerId: owned.ownerId, deviceId: device.id }, left);
}

/** Another saved device's serial, which no repair of this one bears out, was typed by mistake. */
const wasSlip = (owned: Owned, { id }: Device, serial: string) =>
  devicesWithSerial(serial, owned).length > 1 &&
  !owned.repairs.some((one) => one.deviceId === id && isSameSerial(one.device.serial, serial));

/** Call before a device is edited, or removed (no `next`), so that its history loses nothing. */
export async function keepHistory(trx: Trx, owned: Owned, device: Device, next?: Device) {
  const place = { ownerId: owned.ownerId, deviceId: device.id };
  const { certain, likely } = repairsOfDevice(device, owned);
  if (next && !isSameModel(device, next)) await fileUnder(trx, place, likely);

  const serial = serialOf(device, owned.repairs);
  const earlier = owned.earlierSerials.filter(({ deviceId }) => deviceId === device.id);
  const isKept = [next, ...earlier].some((other) => isSameSerial(other?.serial, serial));
  if (!serial || isKept || certain.length === 0) return;
  if (next && wasSlip(owned, device, serial)) return;
  if (next && earlier.length >= LIMITS.serialChanges) {
    throw invalidField('serial', problem('serial_change_limit', { count: LIMITS.serialChanges }));
  }
  await trx
    .insertInto('earlierSerials')
    .values({ ...place, serial })
    .execute();
}
