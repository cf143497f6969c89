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
    .select(['repairs.id', 'repairs.status', 'repairs.device'])
    .select([filedDeviceId.as('deviceId'), 'side.filedBefore'])
    .orderBy('repairs.createdAt', 'desc'),
);

const earlierSerialsOf = prepare((db, { ownerId }: Owner) =>
  db.selectFrom('earlierSerials').select(['deviceId', 'serial']).where('ownerId', '=', ownerId),
);

export async function readOwned(db: Db, ownerId: string) {
  const [devices, repairs, earlierSerials] = await Promise.all([
    devicesOf(db, { ownerId }),
    repairsOf(db, { ownerId }),
    earlierSerialsOf(db, { ownerId }),
  ]);
  return { ownerId, devices, repairs, earlierSerials };
}
export type Owned = Awaited<ReturnType<typeof readOwned>>;

type OwnedRepair = Owned['repairs'][number];

/** Only the owner's side of the repair changes. The caller holds the owner's lock. */
async function file(
  trx: Trx,
  side: { id: string; partyId: string },
  filedUnder: string,
  filedBefore: string | null = null,
) {
  await trx
    .updateTable('repairSides')
    .set({ filedUnder, filedBefore })
    .where('repairId', '=', side.id)
    .where('partyId', '=', side.partyId)
    .execute();
  await publishSide(trx, side);
}

/** For good: no later edit of the device gives them back. */
export async function fileUnder(
  trx: Trx,
  { ownerId, deviceId }: { ownerId: string; deviceId: string },
  repairs: { id: string }[],
): Promise<void> {
  for (const { id } of repairs) await file(trx, { id, partyId: ownerId }, deviceId);
}

/** The repairs that were left behind when a device with this one's serial was removed. */
export function leftBehind(owned: Owned, device: Device): OwnedRepair[] {
  const saved = new Set([device, ...owned.devices].map(({ id }) => id));
  return repairsOfDevice(device, owned).certain.filter((one) => !saved.has(one.deviceId));
}

/** Gives them to a device whose serial has just been typed, until that is taken back. */
export async function adoptRepairs(trx: Trx, owned: Owned, device: Device): Promise<void> {
  for (const { id, deviceId } of leftBehind(owned, device)) {
    await file(trx, { id, partyId: owned.ownerId }, device.id, deviceId);
  }
}

async function giveBack(trx: Trx, partyId: string, adopted: OwnedRepair[]) {
  for (const { id, filedBefore } of adopted) {
    if (filedBefore) await file(trx, { id, partyId }, filedBefore);
  }
}

/** Another device's serial, which none of this one's own repairs bears out, was typed by mistake. */
const wasSlip = (owned: Owned, filed: OwnedRepair[], serial: string) =>
  (devicesWithSerial(serial, owned).length > 1 || filed.some((one) => one.filedBefore)) &&
  !filed.some((one) => !one.filedBefore && isSameSerial(one.device.serial, serial));

/** Call before a device is edited, or removed (no `next`), so that its history loses nothing. */
export async function keepHistory(trx: Trx, owned: Owned, device: Device, next?: Device) {
  const place = { ownerId: owned.ownerId, deviceId: device.id };
  const { certain, likely } = repairsOfDevice(device, owned);
  if (next && !isSameModel(device, next)) await fileUnder(trx, place, likely);

  const serial = serialOf(device, owned.repairs);
  const earlier = owned.earlierSerials.filter(({ deviceId }) => deviceId === device.id);
  const isKept = [next, ...earlier].some((other) => isSameSerial(other?.serial, serial));
  if (!serial || isKept || certain.length === 0) return;

  const filed = owned.repairs.filter(({ deviceId }) => deviceId === device.id);
  const adopted = filed.filter(({ filedBefore }) => filedBefore);
  if (next && wasSlip(owned, filed, serial)) return giveBack(trx, owned.ownerId, adopted);
  if (next && earlier.length >= LIMITS.serialChanges) {
    throw invalidField('serial', problem('serial_change_limit', { count: LIMITS.serialChanges }));
  }
  await fileUnder(trx, place, adopted);
  await trx
    .insertInto('earlierSerials')
    .values({ ...place, serial })
    .execute();
}
