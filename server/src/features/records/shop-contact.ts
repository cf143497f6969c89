import type { ShopContact } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import { found } from '../../http/refusal';
import { visibleRepair, type RepairKey } from '../repairs/access';

const findContact = prepare((db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key)
    .innerJoin('shops', 'shops.id', 'repairs.shopId')
    .select(['name', 'addressText', 'phone', 'lat', 'lng', 'pinPrecision', 'timezone'])
    .select(['approved', 'shops.closedAt', 'repairs.shop as recorded']),
);

/** What a closed shop last gave may be its departed owner's own, so that is not handed out. */
export async function readShopContact(db: Db, key: RepairKey): Promise<ShopContact> {
  const { approved, closedAt, recorded, ...today } = found(await findContact(db, key));
  if (closedAt) return { ...recorded, standing: 'closed' };
  return { ...today, standing: approved ? 'listed' : 'unlisted' };
}
