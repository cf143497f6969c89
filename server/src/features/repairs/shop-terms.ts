import { isOfferedSlot, type Repair, type Schedule } from '@mendlane/domain';
import { prepare, type Placeholders } from '../../db/prepare';
import { refuseField } from '../../http/refusal';

/** What a repair is checked against, and what it copies. */
export const findShopTerms = prepare((db, { shopId }: Placeholders<{ shopId: string }>) =>
  db
    .selectFrom('shops')
    .select(['approved', 'deviceKinds', 'hours', 'closures', 'timezone', 'country', 'currency'])
    .select(['name', 'addressText', 'phone', 'lat', 'lng', 'pinPrecision'])
    .select('tax')
    .where('id', '=', shopId),
);

export function shopCopy(shop: Repair['shop']): Repair['shop'] {
  const { name, addressText, phone, lat, lng, pinPrecision, timezone } = shop;
  return { name, addressText, phone, lat, lng, pinPrecision, timezone };
}

export function offeredSlot(shop: Schedule, field: string, time: string, now: Date): Date {
  const slot = new Date(time);
  if (!isOfferedSlot(shop, slot, now)) throw refuseField('slot_unavailable', field);
  return slot;
}
