import { endingMove } from '@mendlane/domain';
import type { Trx } from '../../../db/database';
import { found } from '../../../http/refusal';
import type { RepairKey } from '../../repairs/access';
import { addEvent } from '../../repairs/add-event';
import { findState, type LockedRepair } from '../../repairs/locked-repair';
import { publishRepair } from '../../repairs/publish';
import { openRepairsOf } from './consequences';
import { ERASED_NAME } from './erase-parts';
import type { Leaver } from './traces';

/** Closes a repair for a side that is leaving for good. The caller holds its locks. */
export async function endRepair(
  { trx, now }: Pick<LockedRepair, 'trx' | 'now'>,
  person: { id: string; name: string },
  key: RepairKey,
): Promise<void> {
  const repair = found(await findState(trx, key));
  const move = endingMove(repair.status, repair.role);
  if (!move) return;
  const actor = { id: person.id, name: person.name, role: repair.role };
  const publish = () => publishRepair(trx, key);
  const locked = { trx, repair, actor, now, publish, publishToOwnSide: publish };
  await addEvent(locked, { kind: 'move', ...move }, { awaitingReply: false });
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
