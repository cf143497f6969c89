import type { Shop, ShopChange } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { lockRows } from '../../db/lock';
import { Refusal } from '../../http/refusal';
import type { Services } from '../../services';
import { surroundingsOf } from '../places/surroundings';
import { checkedCurrency, checkedPhone } from './fields';
import { locateShop } from './locate';
import { readMembership, readVisibleShop, updateShop } from './queries';
import { saveSearchColumns } from './search-columns';

/** Saving an unchanged address keeps a position or a time zone that the owner has corrected. */
async function relocate(db: Db, shop: Shop, change: ShopChange) {
  const { addressText = shop.addressText, country = shop.country, lat, lng } = change;
  const samePosition = lat === undefined || (lat === shop.lat && lng === shop.lng);
  if (samePosition && addressText === shop.addressText && country === shop.country)
    return undefined;

  const location = await locateShop(db, { addressText, country, lat, lng });
  const former = await surroundingsOf(db, shop, shop.country);
  return location.timezone === former.timezone
    ? { ...location, timezone: shop.timezone }
    : location;
}

export const changeShop = (
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
  id: string,
  change: ShopChange,
): Promise<Shop> =>
  db.transaction().execute(async (trx) => {
    await lockRows(trx, { shops: [id] });
    const member = await readMembership(trx, userId);
    if (member.shopId !== id) throw new Refusal('not_found');
    if (member.shopRole !== 'owner') {
      throw new Refusal('not_allowed', { message: 'Only the shop’s owner can change it.' });
    }

    const shop = await readVisibleShop(trx, id, member);
    const { country = shop.country } = change;
    const keptCurrency = country === shop.country ? shop.currency : undefined;
    const currency = checkedCurrency(country, change.currency ?? keptCurrency);
    const phone = checkedPhone(change.phone, country);
    const location = await relocate(trx, shop, change);
    const saved = await updateShop(trx, id, {
      ...change,
      ...location,
      currency,
      phone,
      timezone: change.timezone ?? location?.timezone,
      hours: change.hours && JSON.stringify(change.hours),
      closures: change.closures && JSON.stringify(change.closures),
    });
    await saveSearchColumns(trx, [saved], clock());
    return saved;
  });
