import { randomUUID } from 'node:crypto';
import {
  devicesWithSerial,
  isSameModel,
  LIMITS,
  serialKey,
  type Booking,
  type Device,
  type TypedDevice,
} from '@mendlane/domain';
import type { Trx } from '../../../db/database';
import { adoptRepairs, fileUnder, keepHistory, readOwned } from './filing';
import { devicesOf, isDeviceSaved, writeDevice } from './queries';

interface Saving {
  /** With `joined`, the device is the one that the owner already had with that serial. */
  result: 'added' | 'changed' | 'joined' | 'not_saved' | 'not_theirs';
  device: Device;
}

/** The one way that a device gets among a person's saved ones. The caller holds their lock. */
export async function saveDevice(
  trx: Trx,
  ownerId: string,
  typed: TypedDevice,
  now: Date,
  when: Booking['saveDevice'] = 'always',
): Promise<Saving> {
  const device = { ...typed, serial: typed.serial ?? null };
  const write = async (result: Saving['result'], written: Device): Promise<Saving> => ({
    result: (await writeDevice(trx, ownerId, written, now)) ? result : 'not_theirs',
    device: written,
  });

  const devices = await devicesOf(trx, { ownerId });
  const stored = devices.find(({ id }) => id === device.id);
  // Saving one as it stands only moves it to the head of the list.
  if (stored && when !== 'always') return write('changed', stored);
  if (stored) {
    if (stored.serial !== device.serial || !isSameModel(stored, device)) {
      await keepHistory(trx, await readOwned(trx, ownerId), stored, device);
      await adoptRepairs(trx, await readOwned(trx, ownerId), device);
    }
    return write('changed', device);
  }

  const owned = device.serial ? await readOwned(trx, ownerId) : undefined;
  const [known] = owned ? devicesWithSerial(device.serial, owned) : [];
  if (known) {
    return write('joined', serialKey(known.serial) ? known : { ...known, serial: device.serial });
  }
  if (when === 'never' || devices.length >= LIMITS.savedDevices) {
    return { result: (await isDeviceSaved(trx, device.id)) ? 'not_theirs' : 'not_saved', device };
  }
  const added = await write('added', device);
  if (owned && added.result === 'added') await adoptRepairs(trx, owned, device);
  return added;
}

/** Puts a repair that a shop entered among its new owner's devices. Their side must exist. */
export async function fileClaimedRepair(
  trx: Trx,
  ownerId: string,
  repair: { id: string; device: Device },
  now: Date,
): Promise<void> {
  // The shop chose the record's device id, so it may be anyone's.
  const isSaved = (await devicesOf(trx, { ownerId })).some(({ id }) => id === repair.device.id);
  const typed = isSaved ? repair.device : { ...repair.device, id: randomUUID() };
  const { device } = await saveDevice(trx, ownerId, typed, now, 'if_new');
  await fileUnder(trx, { ownerId, deviceId: device.id }, [repair]);
}
