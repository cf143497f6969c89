import type { Shop, ShopChange } from '@mendlane/domain';
import type { Db, Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { transact } from '../../db/transact';
import { checkExpected } from '../../http/check-expected';
import { checkedPhone } from '../../http/checked-phone';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { readUser } from '../account/auth/users';
import { checkedCurrency } from '../discovery/places/currency';
import { surroundingsOf } from '../discovery/places/surroundings';
import { lockAffectedRepairs } from '../repairs/affected-by-shop';
import { passOnShopDetails } from '../repairs/pass-on-shop';
import { tellOfShopChange } from '../repairs/shop-events';
import { defaultWarranty } from './default-warranty';
import { saveSearchColumns } from './listing/search-columns';
import { locateShop } from './locate';
import { requireOwner } from './membership';
import { picturesOf, storePictures } from './photos/store';
import { readVisibleShop, updateShop } from './queries';

/** Saving an unchanged address keeps a position or a time zone that the owner has corrected. */
async function relocate(db: Db, shop: Shop, change: ShopChange) {
  const { addressText = shop.addressText, country = shop.country, lat, lng } = change;
  const keepsPin = lat === shop.lat && lng === shop.lng;
  const sameAddress = addressText === shop.addressText && country === shop.country;
  if (sameAddress && (keepsPin || lat === undefined)) return undefined;

  const location = await locateShop(db, { addressText, country, lat, lng });
  const former = await surroundingsOf(db, shop, shop.country);
  return {
    ...location,
    pinPrecision: keepsPin ? shop.pinPrecision : location.pinPrecision,
    timezone: location.timezone === former.timezone ? shop.timezone : location.timezone,
  };
}

async function saveChange(
  trx: Trx,
  shop: Shop,
  { expected, ...change }: ShopChange,
): Promise<Shop> {
  const { country = shop.country } = change;
  const keptCurrency = country === shop.country ? shop.currency : undefined;
  const currency = checkedCurrency(country, change.currency ?? keptCurrency);
  const phone = checkedPhone(change.phone, country);
  const pictures = picturesOf(change);
  checkExpected(shop, expected, { ...change, ...pictures, phone });
  const location = await relocate(trx, shop, change);
  return updateShop(trx, shop.id, {
    ...change,
    ...location,
    ...defaultWarranty(change),
    ...pictures,
    currency,
    phone,
    timezone: change.timezone ?? location?.timezone,
    hours: change.hours && JSON.stringify(change.hours),
    closures: change.closures && JSON.stringify(change.closures),
  });
}

export async function changeShop(
  services: Services,
  caller: Caller,
  id: string,
  change: ShopChange,
): Promise<Shop> {
  // Asked before the locks too, so that a stranger cannot hold up the shop's customers.
  requireOwner(caller, id);
  return transact(services, async (trx) => {
    const [, actor, shop] = await Promise.all([
      lockRows(trx, { shops: [id] }),
      readUser(trx, caller.id),
      readVisibleShop(trx, id, caller),
    ]);
    requireOwner(actor, id);
    const now = services.clock();
    const saved = await saveChange(trx, shop, change);
    const affected = await lockAffectedRepairs(trx, saved);
    const namesPictures = change.logoPath !== undefined || change.photoPaths !== undefined;
    if (namesPictures) await storePictures(trx, saved, actor.id);
    await saveSearchColumns(trx, [saved], now);
    await tellOfShopChange({ trx, shopId: id, actor, now }, saved, affected);
    await passOnShopDetails(trx, saved, affected);
    return saved;
  });
}
