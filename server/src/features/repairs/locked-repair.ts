import type { Role } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { dateText } from '../../db/date-text';
import { lockRows } from '../../db/lock';
import { prepareLookup } from '../../db/lookup';
import { prepare, type Placeholders } from '../../db/prepare';
import { transact } from '../../db/transact';
import { found } from '../../http/refusal';
import { partyOf, type Caller } from '../../http/session';
import type { Services } from '../../services';
import { readUser } from '../account/auth/users';
import { holderId, REPAIR_KEY_TYPES, repairKey, visibleRepair, type RepairKey } from './access';
import { awaitingClaim, dueMinor } from './derived/columns';
import { publishRepair, publishSide } from './publish';

const addendumCount = sql<number>`(select count(*)::int from addenda where repair_id = repairs.id)`;
const readyBy = dateText('repairs.readyBy');
const partsDue = dateText('repairs.partsDue');

const findParties = prepareLookup(REPAIR_KEY_TYPES, (db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key).select([holderId.as('customerId'), 'shopId']),
);

export const findState = prepare((db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key)
    .select(['id', 'shopId', 'status', 'awaitingReply', 'eventCount', 'messageCount'])
    .select(['device', 'shop', 'estimateMinor', 'estimateDecision', 'intake', 'pickupCode'])
    .select(['outcome', 'services', 'workDone', 'summary', 'warrantyDays', 'warrantyMonths'])
    .select(['currency', 'lines', 'discountMinor', 'tax', 'taxMinor', 'totalMinor', 'payments'])
    .select([holderId.as('customerId'), 'walkIn', awaitingClaim.as('awaitingClaim')])
    .select(dueMinor.as('dueMinor'))
    .select(['confirmedSlot', readyBy.as('readyBy'), partsDue.as('partsDue')])
    .select(['assigneeId', 'reachPhone', 'otherSideGone'])
    .select(addendumCount.as('addendumCount'))
    .select(['partyId', 'role', 'seenEvents', 'seenMessages', 'seenAddenda']),
);

export interface LockedRepair {
  trx: Trx;
  /** As it stood when the locks were taken, seen from the actor's side. */
  repair: Awaited<ReturnType<typeof findState>>[number];
  actor: { id: string; name: string; role: Role };
  now: Date;
  /** Call once the repair has changed, so that both sides hear of it. */
  publish: () => Promise<void>;
  /** For a change that the other side must not hear of, even as a new version. */
  publishToOwnSide: () => Promise<void>;
}

function lockedBy(
  person: { id: string; name: string },
  { trx, now, repair }: Pick<LockedRepair, 'trx' | 'now' | 'repair'>,
): LockedRepair {
  const actor = { id: person.id, name: person.name, role: repair.role };
  const publish = () => publishRepair(trx, repair);
  return { trx, repair, actor, now, publish, publishToOwnSide: () => publishSide(trx, repair) };
}

/** A repair as it stands now, for a person to act on. The caller holds its locks. */
export const underHeldLocks = async (
  { trx, now }: Pick<LockedRepair, 'trx' | 'now'>,
  person: { id: string; name: string },
  key: RepairKey,
): Promise<LockedRepair> =>
  lockedBy(person, { trx, now, repair: found(await findState(trx, key)) });

/** The transaction of every write to an existing repair: check access, lock, then act. */
export async function withLockedRepair<Result>(
  services: Services,
  caller: Caller,
  id: string,
  act: (locked: LockedRepair) => Promise<Result>,
): Promise<Result> {
  const key = repairKey(caller, id);
  const { customerId, shopId } = found(await findParties(services.db, key));

  return transact(services, async (trx) => {
    const [, user, states] = await Promise.all([
      lockRows(trx, { users: [customerId], shops: [shopId], repairs: [id] }),
      // Read after that, since the repair or the caller's place at the shop may have changed meanwhile.
      readUser(trx, caller.id),
      findState(trx, key),
    ]);
    const repair = found(states.filter(({ partyId }) => partyId === partyOf(user)));
    const locked = lockedBy(user, { trx, now: services.clock(), repair });
    const claimedMeanwhile = locked.repair.customerId !== customerId;
    if (claimedMeanwhile) await lockRows(trx, { users: [locked.repair.customerId] });
    return act(locked);
  });
}
