import type { Message } from '@mendlane/domain';
import { refuseField } from '../../http/refusal';
import { noticeMessage } from '../notices/queue';
import type { LockedRepair } from './locked-repair';

/** Appends to the thread, and keeps track of whether the shop's question has its reply. */
export async function addMessage(
  { trx, repair, actor, now }: LockedRepair,
  message: Pick<Message, 'id' | 'kind' | 'body'> & { photoPath?: string },
): Promise<void> {
  const position = repair.messageCount + 1;
  await trx
    .insertInto('messages')
    .values({
      ...message,
      repairId: repair.id,
      position,
      senderId: actor.id,
      senderName: actor.name,
      senderRole: actor.role,
      at: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => refuseField('id_taken', 'id'));

  const staffChat = actor.role === 'staff' && message.kind === 'text';
  const awaitingReply = staffChat ? repair.awaitingReply : message.kind === 'question';
  await trx
    .updateTable('repairs')
    .set({ messageCount: position, awaitingReply, updatedAt: now })
    .where('id', '=', repair.id)
    .execute();
  await noticeMessage({ trx, repair, actor, now }, message.kind, position);
}
