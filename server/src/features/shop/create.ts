import { chooseLanguage, type NewShop, type Shop, type User } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { transact } from '../../db/transact';
import { checkedPhone } from '../../http/checked-phone';
import { Refusal } from '../../http/refusal';
import { addJob } from '../../jobs/queue';
import type { Services } from '../../services';
import { readUser } from '../account/auth/users';
import { checkedCurrency } from '../discovery/places/currency';
import { approvalMailQueue } from './approval/send';
import { defaultWarranty } from './default-warranty';
import { saveSearchColumns } from './listing/search-columns';
import { locateShop } from './locate';
import { picturesOf, storePictures } from './photos/store';
import { addOwner, insertShop } from './queries';

async function requireStaffWithoutShop(trx: Trx, userId: string): Promise<User> {
  const [, user] = await Promise.all([lockRows(trx, { users: [userId] }), readUser(trx, userId)]);
  if (user.role !== 'staff') {
    throw new Refusal('not_allowed', { problem: 'only_business_sets_up' });
  }
  if (user.shopId) throw new Refusal('already_has_shop');
  return user;
}

export const createShop = (services: Services, userId: string, typed: NewShop): Promise<Shop> =>
  transact(services, async (trx) => {
    const owner = await requireStaffWithoutShop(trx, userId);
    const currency = checkedCurrency(typed.country, typed.currency);
    const phone = checkedPhone(typed.phone, typed.country);
    const location = await locateShop(trx, typed);
    const shop = await insertShop(trx, {
      ...typed,
      ...location,
      ...defaultWarranty(typed),
      ...picturesOf(typed),
      currency,
      phone,
      language: typed.language ?? chooseLanguage([owner.locale]),
      timezone: typed.timezone ?? location.timezone,
      hours: JSON.stringify(typed.hours),
      closures: JSON.stringify(typed.closures ?? []),
    });
    await storePictures(trx, shop, userId);
    await saveSearchColumns(trx, [shop], services.clock());
    await addOwner(trx, { shopId: shop.id, userId, joinedAt: services.clock() });
    await addJob(trx, approvalMailQueue, { kind: 'review', shopId: shop.id }, services.clock());
    return shop;
  });
