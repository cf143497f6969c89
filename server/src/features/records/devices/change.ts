import type { DeviceChange } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { checkExpected } from '../../../http/check-expected';
import type { Services } from '../../../services';
import { readDevice } from './queries';
import { saveDevice } from './save';

export const changeDevice = (
  services: Services,
  ownerId: string,
  id: string,
  { expected, ...change }: DeviceChange,
) =>
  transact(services, async (trx) => {
    await lockRows(trx, { users: [ownerId] });
    const stored = await readDevice(trx, ownerId, id);
    checkExpected(stored, expected, change);
    const changed = { ...stored, ...change };
    return (await saveDevice(trx, ownerId, changed, services.clock())).device;
  });
