import type { Trx } from '../../../db/database';
import { found } from '../../../http/refusal';
import type { RepairKey } from '../../repairs/access';
import { addEvent } from '../../repairs/add-event';
import { findState, type LockedRepair } from '../../repairs/locked-repair';
import { publishRepair } from '../../repairs/publish';
import { openRepairsOf } from './consequences';
import { ERASED_NAME } from './erase-parts';
import type { Leaver } from './traces';

const REASONS = { customer: 'The customer deleted their account.', staff: 'The shop has closed.' };

/** Closes a repair for a side that is leaving for good. The caller holds its locks. */
export async function endRepair(
  { trx, now }: Pick<LockedRepair, 'trx' | 'now'>,
  person: { id: string; name: string },
  key: RepairKey,
): Promise<void> {
  const repair = found(await findState(trx, key));
  const actor = { id: person.id, name: person.name, role: repair.role };
  const note = REASONS[repair.role];
  const declines = repair.role === 'staff' && repair.status === 'submitted';
  const publish = async () => {
    await publishRepair(trx, key);
  };
  await addEvent(
    { trx, repair, actor, now, publish, publishToOwnSide: publish },
    { kind: 'move', to: declines ? 'declined' : 'cancelled', note },
    { declineReason: declines ? note : null, awaitingReply: false },
  );
}

/** Nobody is left to finish a closed shop's repairs, so they end with its last member's erasure. */
export async function endRepairsOfClosedShop(
  trx: Trx,
  { userId, closedShopId: partyId }: Leaver,
  now: Date,
): Promise<void> {
  if (!partyId) return;
  for (const { id } of await openRepairsOf(trx, partyId)) {
    await endRepair({ trx, now }, { id: userId, name: ERASED_NAME }, { id, partyId });
  }
}
