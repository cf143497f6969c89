import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import type { Services } from '../../../services';
import { keepHistory, readOwned } from './filing';

/** Its links and the repairs that its owner added go with it. */
export const removeDevice = (services: Services, ownerId: string, id: string) =>
  transact(services, async (trx) => {
    await lockRows(trx, { users: [ownerId] });
    const owned = await readOwned(trx, ownerId);
    const device = owned.devices.find((one) => one.id === id);
    if (!device) return;
    await keepHistory(trx, owned, device);
    await trx.deleteFrom('devices').where('id', '=', id).execute();
  });
