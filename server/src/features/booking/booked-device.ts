import { isSameDevice, type Booking, type Device } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { refuseField } from '../../http/refusal';
import { saveDevice } from '../records/devices/save';
import { visibleRepairs } from '../repairs/access';
import { filedDeviceId } from '../repairs/projection';
import { conflict } from '../repairs/queries';

export async function checkNotBooked(trx: Trx, customerId: string, { device }: Booking) {
  const open = await visibleRepairs(trx, customerId)
    .select(['repairs.id', 'repairs.device', filedDeviceId.as('deviceId')])
    .where((eb) => eb.ref('side.active'))
    .execute();
  const first = open.find((repair) =>
    isSameDevice({ ...repair.device, id: repair.deviceId }, device),
  );
  if (first) throw await conflict(trx, { id: first.id, partyId: customerId }, 'already_booked');
}

/** Gives the repair's own copy, which is enough when there is no room among the saved devices. */
export async function saveBookedDevice(
  trx: Trx,
  customerId: string,
  { device, saveDevice: when }: Booking,
  now: Date,
): Promise<Device> {
  const saved = await saveDevice(trx, customerId, device, now, when);
  if (saved.result === 'not_theirs') throw refuseField('id_taken', 'device.id');
  return { ...device, id: saved.device.id, serial: device.serial ?? null };
}
