import type { DeviceChange } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { checkExpected } from '../../../http/check-expected';
import { Refusal } from '../../../http/refusal';
import type { Services } from '../../../services';
import { findDevice, saveDevice } from './queries';

export const changeDevice = (
  services: Services,
  ownerId: string,
  id: string,
  { expected, ...change }: DeviceChange,
) =>
  transact(services, async (trx) => {
    await lockRows(trx, { users: [ownerId] });
    const stored = await findDevice(trx, id);
    if (stored?.ownerId !== ownerId) throw new Refusal('not_found');
    checkExpected(stored.device, expected, change);
    const changed = { ...stored.device, ...change };
    return (await saveDevice(trx, ownerId, changed, services.clock())).device;
  });
