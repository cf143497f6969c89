import { randomUUID } from 'node:crypto';
import { canMove, isClosed, type Move } from '@mendlane/domain';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { countCollected } from '../shops/turnaround';
import { addMessage } from './add-message';
import { withLockedRepair, type LockedRepair } from './locked-repair';
import { moveEffects } from './move-effects';
import { conflict, readRepairJson } from './queries';

async function applyMove(locked: LockedRepair, move: Move): Promise<void> {
  const { trx, repair, actor, now } = locked;
  const { to, note } = move;
  if (!canMove(repair.status, to, actor.role))
    throw await conflict(trx, repair, 'move_not_allowed');
  if (repair.awaitingReply) throw await conflict(trx, repair, 'reply_needed');
  const effects = await moveEffects(locked, move);

  const position = repair.eventCount + 1;
  await trx
    .insertInto('statusEvents')
    .values({
      repairId: repair.id,
      position,
      kind: 'move',
      from: repair.status,
      to,
      note: [...new Set([effects.declineReason, note])].filter(Boolean).join('\n') || null,
      confirmedSlot: effects.confirmedSlot,
      estimateMinor: effects.estimateMinor,
      byUserId: actor.id,
      byName: actor.name,
      byRole: actor.role,
      at: now,
    })
    .execute();
  if (to === 'info_needed' && note) {
    await addMessage(locked, { id: randomUUID(), kind: 'question', body: note });
  }

  const closedAt = isClosed(to) ? now : null;
  await trx
    .updateTable('repairs')
    .set({ ...effects, status: to, eventCount: position, updatedAt: now, closedAt })
    .where('id', '=', repair.id)
    .execute();
  if (to === 'collected') await countCollected(trx, repair.shopId, now);
  await locked.publish();
}

export const moveRepair = (
  services: Services,
  caller: Caller,
  id: string,
  move: Move,
): Promise<string> =>
  withLockedRepair(services, caller, id, async (locked) => {
    await applyMove(locked, move);
    return readRepairJson(locked.trx, locked.repair);
  });
