import { isReply, type Message } from '@mendlane/domain';
import { prepare, type Placeholders } from '../../db/prepare';
import { refuseField } from '../../http/refusal';
import { queueMessageMail } from '../updates/mail/queue';
import type { LockedRepair } from './locked-repair';

type Appended = Omit<Message, 'at' | 'readAt'> & { at: Date; awaitingReply: boolean };

/** Gives no row if the id is taken. */
const appendMessage = prepare((db, appended: Placeholders<Appended>) => {
  const { id, repairId, position, kind, body, photoPath, at, awaitingReply } = appended;
  const { senderId, senderName, senderRole } = appended;
  return db
    .with('added', (creator) =>
      creator
        .insertInto('messages')
        .values({
          id,
          repairId,
          position,
          kind,
          body,
          photoPath,
          at,
          senderId,
          senderName,
          senderRole,
        })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('repairId'),
    )
    .updateTable('repairs')
    .from('added')
    .set({ messageCount: position, awaitingReply, updatedAt: at })
    .whereRef('repairs.id', '=', 'added.repairId')
    .returning('repairs.id');
});

/** Appends to the thread, and keeps track of whether the shop's question has its reply. */
export async function addMessage(
  locked: LockedRepair,
  { photoPath, ...message }: Pick<Message, 'id' | 'kind' | 'body'> & { photoPath?: string },
): Promise<void> {
  const { trx, repair, actor, now } = locked;
  const position = repair.messageCount + 1;
  const stillWaiting = repair.awaitingReply && !isReply({ ...message, senderRole: actor.role });
  const added = await appendMessage(trx, {
    ...message,
    repairId: repair.id,
    position,
    photoPath: photoPath ?? null,
    senderId: actor.id,
    senderName: actor.name,
    senderRole: actor.role,
    at: now,
    awaitingReply: stillWaiting || message.kind === 'question',
  });
  if (added.length === 0) throw refuseField('id_taken', 'id');
  await queueMessageMail(locked, message.kind, position);
}
