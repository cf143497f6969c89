import { endingMove } from '@mendlane/domain';
import type { RepairKey } from '../../repairs/access';
import { addEvent } from '../../repairs/add-event';
import { underHeldLocks, type LockedRepair } from '../../repairs/locked-repair';

/** Closes a repair for a side that is leaving for good. The caller holds its locks. */
export async function endRepair(
  write: Pick<LockedRepair, 'trx' | 'now'>,
  person: { id: string; name: string },
  key: RepairKey,
): Promise<void> {
  const locked = await underHeldLocks(write, person, key);
  const move = endingMove(locked.repair.status, locked.actor.role);
  if (!move) return;
  await addEvent(locked, { kind: 'move', ...move }, { awaitingReply: false });
}
