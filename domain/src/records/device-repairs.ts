import type { Device } from './device';
import { isSameModel } from './device-name';
import { isSameSerial, serialKey } from './serial';

/** A repair, with the saved device that it is filed under and its own copy of the device. */
export interface FiledRepair {
  deviceId: string;
  device: Device;
}

/** All that one account knows of its devices. Nothing is ever matched across accounts. */
export interface OwnedDevices<Filed extends FiledRepair> {
  devices: Device[];
  /** Newest first. */
  repairs: Filed[];
  /** The serials that devices had before they were edited or removed. */
  earlierSerials: { deviceId: string; serial: string }[];
}

/** The one that its owner saved, or else the newest on its repairs. */
export function serialOf(device: Device, repairs: FiledRepair[]): string | null {
  if (serialKey(device.serial)) return device.serial;
  const known = repairs.find((one) => one.deviceId === device.id && serialKey(one.device.serial));
  return known?.device.serial ?? null;
}

export const devicesWithSerial = (
  serial: string | null | undefined,
  { devices, repairs }: Pick<OwnedDevices<FiledRepair>, 'devices' | 'repairs'>,
): Device[] => devices.filter((device) => isSameSerial(serialOf(device, repairs), serial));

type Matches<Filed> = Record<'certain' | 'likely' | 'possible', Filed[]>;

/**
 * `certain` are filed under the device, or tied to a serial that it has or had. `likely` are those of
 * a removed device of the same model, where no serial tells the two apart. A history lists both, so
 * that no edit or removal takes a repair out of it. `possible` are as `likely`, but under another
 * name. They may well be another device's, so a buyer is only told that there are some.
 */
export function repairsOfDevice<Filed extends FiledRepair>(
  device: Device,
  { devices, repairs, earlierSerials }: OwnedDevices<Filed>,
): Matches<Filed> {
  const ownSerials = earlierSerials.filter(({ deviceId }) => deviceId === device.id);
  const keys = new Set(
    [serialOf(device, repairs), ...ownSerials.map(({ serial }) => serial)].map(serialKey),
  );
  keys.delete(null);

  const keyed = repairs.map((repair) => ({ repair, key: serialKey(repair.device.serial) }));
  const sightings = [
    ...devices.map(({ id, serial }) => ({ id, key: serialKey(serial) })),
    ...earlierSerials.map(({ deviceId, serial }) => ({ id: deviceId, key: serialKey(serial) })),
    ...keyed.map(({ repair, key }) => ({ id: repair.deviceId, key })),
  ].filter(({ key }) => key !== null);
  const idsOf = (some: { id: string }[]) => new Set(some.map(({ id }) => id));
  const [saved, withSerial] = [idsOf(devices), idsOf(sightings)];
  const doubles = idsOf(sightings.filter(({ key }) => keys.has(key)));

  const found: Matches<Filed> = { certain: [], likely: [], possible: [] };
  for (const { repair, key } of keyed) {
    const { deviceId } = repair;
    const toldApart = saved.has(deviceId) || (keys.size > 0 && withSerial.has(deviceId));
    if (deviceId === device.id || (key ? keys.has(key) : doubles.has(deviceId))) {
      found.certain.push(repair);
    } else if (!toldApart && repair.device.kind === device.kind) {
      found[isSameModel(repair.device, device) ? 'likely' : 'possible'].push(repair);
    }
  }
  return found;
}
