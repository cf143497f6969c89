import type { User, UserChange } from '@mendlane/domain';
import { lockRows } from '../../db/lock';
import { transact } from '../../db/transact';
import { checkExpected } from '../../http/check-expected';
import { checkedPhone } from '../../http/checked-phone';
import { refuseField } from '../../http/refusal';
import type { Services } from '../../services';
import { passOnCustomerDetails } from '../repairs/pass-on-customer';
import { hasRepairs } from '../repairs/queries';
import { readUser } from './auth/users';

export async function changeProfile(
  services: Services,
  id: string,
  change: UserChange,
): Promise<User> {
  const wanted = { ...change, phone: checkedPhone(change.phone, change.country) };

  return transact(services, async (trx) => {
    await lockRows(trx, { users: [id] });
    const was = await readUser(trx, id);
    checkExpected(was, change.expected, wanted);
    const {
      role = was.role,
      name = was.name,
      phone = was.phone,
      notifyEnabled = was.notifyEnabled,
      notifyLevel = was.notifyLevel,
      locale = was.locale,
    } = wanted;
    if (role !== was.role && (was.shopId || (await hasRepairs(trx, was)))) {
      throw refuseField('role_fixed', 'role');
    }

    const profile = { role, name, phone, notifyEnabled, notifyLevel, locale };
    await trx.updateTable('users').set(profile).where('id', '=', id).execute();
    const user = { ...was, ...profile };
    if (name !== was.name || phone !== was.phone) await passOnCustomerDetails(trx, user);
    return user;
  });
}
