import { repairSchema, type RefusalCode, type Repair } from '@mendlane/domain';
import type { Db, Trx } from '../../db/database';
import { prepareLookup } from '../../db/lookup';
import { prepare, prepareAhead, type Placeholders } from '../../db/prepare';
import { found, Refusal } from '../../http/refusal';
import { partyOf, type Caller } from '../../http/session';
import {
  holderId,
  REPAIR_KEY_TYPES,
  visibleRepair,
  visibleRepairs,
  type RepairKey,
} from './access';
import { repairJson } from './projection';

const repairAsJson = (db: Db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key).select(repairJson.as('json'));

const findRepairJson = prepareLookup(REPAIR_KEY_TYPES, repairAsJson);

export const readRepairJson = async (db: Db, key: RepairKey) =>
  found(await findRepairJson(db, key)).json;

const findRepairJsonAhead = prepareAhead(repairAsJson);

/** For a write's answer, which then comes in the same round trip as its commit. */
export async function readRepairJsonAhead(trx: Trx, key: RepairKey) {
  const rows = await findRepairJsonAhead(trx, key);
  return () => found(rows()).json;
}

export const readRepair = async (db: Db, key: RepairKey): Promise<Repair> =>
  repairSchema.parse(JSON.parse(await readRepairJson(db, key)));

/** A 409, which carries the repair as it stands. */
export const conflict = async (db: Db, key: RepairKey, code: RefusalCode): Promise<Refusal> =>
  new Refusal(code, { repair: await readRepair(db, key) });

export async function hasRepairs(db: Db, caller: Caller): Promise<boolean> {
  const any = await visibleRepairs(db, partyOf(caller)).select('repairs.id').limit(1).execute();
  return any.length > 0;
}

export const activeRepairsOf = prepare((db, { partyId }: Placeholders<{ partyId: string }>) =>
  visibleRepairs(db, partyId)
    .select(['repairs.id', holderId.as('customerId'), 'repairs.shopId', 'side.otherSideGone'])
    .where((eb) => eb.ref('side.active')),
);
