import type { TypedDevice } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { Refusal } from '../../../http/refusal';
import type { Services } from '../../../services';
import { readUser } from '../../account/auth/users';
import { saveDevice } from './save';

export const putDevice = (services: Services, ownerId: string, typed: TypedDevice) =>
  transact(services, async (trx) => {
    await lockRows(trx, { users: [ownerId] });
    const { role } = await readUser(trx, ownerId);
    if (role !== 'customer') {
      throw new Refusal('not_allowed', { problem: 'only_customers_save' });
    }
    const { result, device } = await saveDevice(trx, ownerId, typed, services.clock());
    if (result === 'not_theirs') throw new Refusal('not_found');
    if (result === 'not_saved') throw new Refusal('device_limit');
    return { created: result === 'added', device };
  });
