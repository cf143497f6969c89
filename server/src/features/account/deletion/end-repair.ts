import { endingMove } from '@mendlane/domain';
import { found } from '../../../http/refusal';
import type { RepairKey } from '../../repairs/access';
import { addEvent } from '../../repairs/add-event';
import { findState, type LockedRepair } from '../../repairs/locked-repair';
import { publishRepair } from '../../repairs/publish';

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
