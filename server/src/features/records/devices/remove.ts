import { devicesWithSerial, serialOf } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import type { Services } from '../../../services';
import { fileUnder, keepHistory, leftBehind, readOwned } from './filing';

/** Its links and the repairs that its owner added go with it. A double takes over the rest. */
export const removeDevice = (services: Services, ownerId: string, id: string) =>
  transact(services, async (trx) => {
    await lockRows(trx, { users: [ownerId] });
    const owned = await readOwned(trx, ownerId);
    const device = owned.devices.find((one) => one.id === id);
    if (!device) return;
    await keepHistory(trx, owned, device);
    await trx.deleteFrom('devices').where('id', '=', id).execute();

    const rest = { ...owned, devices: owned.devices.filter((one) => one !== device) };
    const [double] = devicesWithSerial(serialOf(device, owned.repairs), rest);
    if (!double) return;
    const left = leftBehind(await readOwned(trx, ownerId), double);
    await fileUnder(trx, { ownerId, deviceId: double.id }, left);
  });
