import { priceFor, type DeviceNeed, type FoundShop, type Shop } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { findPricesFor } from './queries';

export async function withPrice(db: Db, shop: Shop, need: DeviceNeed): Promise<FoundShop> {
  if (!need.service) return shop;
  const question = { ...need, service: need.service };
  const shown = (await findPricesFor(db, shop.id, question)).filter(
    ({ currency, kind }) => currency === shop.currency && shop.deviceKinds.includes(kind),
  );
  const row = priceFor(shown, question);
  if (!row) return { ...shop, price: null };
  const { fromMinor, model, kind, minutes } = row;
  return { ...shop, price: { fromMinor, model, kind, minutes } };
}
