import type { Shop, Tax } from '@mendlane/domain';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../../db/database';
import { dateText } from '../../db/date-text';
import { asValue, bare, jsonObject } from '../../db/json';
import { camelCase } from '../../db/plugins';
import { prepare, type Placeholders } from '../../db/prepare';
import { isLocked } from '../account/auth/users';
import { holderId, visibleRepair, type RepairKey } from './access';
import { awaitingClaim, dueMinor } from './derived/columns';

/** The shop's settings of today, which work takes as it is marked ready or corrected. */
export type WorkTerms = Pick<Shop, 'warrantyDays' | 'warrantyMonths'> & { tax: Tax | null };

const addendumCount = sql<number>`(select count(*)::int from addenda where repair_id = repairs.id)`;
const readyBy = dateText('repairs.readyBy');
const partsDue = dateText('repairs.partsDue');

const termsObject = jsonObject<WorkTerms>({
  warrantyDays: bare('shops.warrantyDays'),
  warrantyMonths: bare('shops.warrantyMonths'),
  tax: bare('shops.tax'),
});
const workTerms = sql<WorkTerms>`(select ${asValue(termsObject)} from shops where id = repairs.shop_id)`;

const stateOf = (db: Db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key)
    .select(['id', 'shopId', 'status', 'awaitingReply', 'eventCount', 'messageCount'])
    .select(['device', 'shop', 'estimateMinor', 'estimateDecision', 'intake', 'pickupCode'])
    .select(['outcome', 'services', 'workDone', 'summary', 'warrantyDays', 'warrantyMonths'])
    .select(['currency', 'lines', 'discountMinor', 'tax', 'taxMinor', 'totalMinor', 'payments'])
    .select([holderId.as('customerId'), 'walkIn', awaitingClaim.as('awaitingClaim')])
    .select(dueMinor.as('dueMinor'))
    .select(['confirmedSlot', readyBy.as('readyBy'), partsDue.as('partsDue')])
    .select(['assigneeId', 'reachPhone', 'otherSideGone'])
    .select([addendumCount.as('addendumCount'), workTerms.as('workTerms')])
    .select(['partyId', 'role', 'seenEvents', 'seenMessages', 'seenAddenda']);

/** What the rules need to know of a repair, seen from one side. */
export type RepairState = InferResult<ReturnType<typeof stateOf>>[number];

type Columns = Record<string, unknown> & { confirmed_slot: string | null };

// The driver reads one JSON value several times as quickly as forty columns.
const stateAsJson = (db: Db, key: Placeholders<RepairKey>) =>
  sql<Columns | null>`(select to_json(state) from ${stateOf(db, key)} as state)`.as('state');

function statesIn({ state }: { state: Columns | null }): RepairState[] {
  if (!state) return [];
  const fields: Record<string, unknown> = {};
  for (const column in state) fields[camelCase(column)] = state[column];
  fields.confirmedSlot = state.confirmed_slot && new Date(state.confirmed_slot);
  return [fields as RepairState];
}

const findAlone = prepare((db, key: Placeholders<RepairKey>) =>
  db.selectNoFrom(stateAsJson(db, key)),
);

export const findState = async (db: Db, key: RepairKey) =>
  (await findAlone(db, key)).flatMap(statesIn);

const findWithUser = prepare((db, key: Placeholders<RepairKey & { userId: string }>) =>
  db
    .selectFrom('users')
    .leftJoin('shopStaff', 'shopStaff.userId', 'users.id')
    .select(['users.id', 'name', 'shopId', stateAsJson(db, key)])
    .where('users.id', '=', key.userId)
    .where((eb) => eb.not(isLocked)),
);

/** The same together with a person, and nothing if their account is locked. */
export async function findUserAndState(db: Db, userId: string, key: RepairKey) {
  const [user] = await findWithUser(db, { ...key, userId });
  return user && { user, states: statesIn(user) };
}
