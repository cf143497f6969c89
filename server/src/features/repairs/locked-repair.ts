import type { Role } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { lockRows, prepareLocks } from '../../db/lock';
import type { Placeholders } from '../../db/prepare';
import { transact } from '../../db/transact';
import { found, Refusal } from '../../http/refusal';
import { partyOf, type Caller } from '../../http/session';
import type { Services } from '../../services';
import { holderId, repairKey, visibleRepair, type RepairKey } from './access';
import { publishRepair, publishSide } from './publish';
import { findState, findUserAndState, type RepairState } from './state';

const lockWithParties = prepareLocks((db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key).select(['shopId as shops', holderId.as('users'), 'id as repairs']),
);

export interface LockedRepair {
  trx: Trx;
  /** As it stood when the locks were taken, seen from the actor's side. */
  repair: RepairState;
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
export function withLockedRepair<Result>(
  services: Services,
  caller: Caller,
  id: string,
  act: (locked: LockedRepair) => Promise<Result>,
): Promise<Result> {
  const key = repairKey(caller, id);
  return transact(services, async (trx) => {
    const [held, current] = await Promise.all([
      lockWithParties(trx, key),
      // Read after that, since the repair or the caller's place at the shop may have changed meanwhile.
      findUserAndState(trx, caller.id, key),
    ]);
    if (!current) throw new Refusal('signed_out');
    const { user, states } = current;
    if (!held || partyOf(user) !== key.partyId) throw new Refusal('not_found');
    const repair = found(states);
    const claimedMeanwhile = repair.customerId !== held.users;
    if (claimedMeanwhile) await lockRows(trx, { users: [repair.customerId] });
    return act(lockedBy(user, { trx, now: services.clock(), repair }));
  });
}
