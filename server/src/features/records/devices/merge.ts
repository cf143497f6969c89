import { devicesWithSerial, serialOf } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { found } from '../../../http/refusal';
import type { Services } from '../../../services';
import { fileUnder, readOwned } from './filing';
import { writeDevice } from './queries';

/** The device takes over all that belongs to the owner's others with its serial, and they go. */
export const mergeDoubles = (services: Services, ownerId: string, deviceId: string) =>
  transact(services, async (trx) => {
    await lockRows(trx, { users: [ownerId] });
    const owned = await readOwned(trx, ownerId);
    const device = found(owned.devices.filter(({ id }) => id === deviceId));
    const serial = serialOf(device, owned.repairs);
    const doubles = devicesWithSerial(serial, owned).flatMap(({ id }) =>
      id === deviceId ? [] : id,
    );
    if (doubles.length === 0) return device;

    const moved = owned.repairs.filter((repair) => doubles.includes(repair.deviceId));
    await fileUnder(trx, { ownerId, deviceId }, moved);
    for (const table of ['addedRepairs', 'deviceShares', 'earlierSerials'] as const) {
      await trx
        .updateTable(table)
        .set({ deviceId })
        .where('ownerId', '=', ownerId)
        .where('deviceId', 'in', doubles)
        .execute();
    }
    await trx.deleteFrom('devices').where('id', 'in', doubles).execute();
    await writeDevice(trx, ownerId, { ...device, serial }, services.clock());
    return { ...device, serial };
  });
