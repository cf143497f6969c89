import type { Shop } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { found } from '../../http/refusal';
import { partyOf, type Caller } from '../../http/session';
import { visibleRepairs } from '../repairs/access';
import { readVisibleShop } from './queries';

/** A shop that has lost its approval still serves its open repairs, so their customers can read it. */
export async function readShopOfRepair(db: Db, caller: Caller, id: string): Promise<Shop> {
  const open = visibleRepairs(db, partyOf(caller))
    .where('repairs.id', '=', id)
    .where('closedAt', 'is', null);
  const { shopId } = found(await open.select('shopId').execute());
  return readVisibleShop(db, shopId, { shopId });
}
