import { isSameDevice, type Booking, type Device } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { refuseField } from '../../http/refusal';
import { findDevice, saveDevice } from '../records/devices/queries';
import { visibleRepairs } from '../repairs/access';
import { conflict } from '../repairs/queries';

export async function checkNotBooked(trx: Trx, customerId: string, { device }: Booking) {
  const open = await visibleRepairs(trx, customerId)
    .select(['repairs.id', 'repairs.device'])
    .where((eb) => eb.ref('side.active'))
    .execute();
  const first = open.find((repair) => isSameDevice(repair.device, device));
  if (first) throw await conflict(trx, { id: first.id, partyId: customerId }, 'already_booked');
}

/** Gives the repair's own copy, which is enough when there is no room among the saved devices. */
export async function saveBookedDevice(
  trx: Trx,
  customerId: string,
  { device, saveDevice: when = 'always' }: Booking,
  now: Date,
): Promise<Device> {
  const stored = when === 'always' ? undefined : await findDevice(trx, device.id);
  if (stored || when !== 'never') {
    // Saving one as it stands only moves it to the head of the list.
    const { result } = await saveDevice(trx, customerId, stored?.device ?? device, now);
    if (result === 'not_theirs') throw refuseField('id_taken', 'device.id');
  }
  return { ...device, serial: device.serial ?? null };
}
