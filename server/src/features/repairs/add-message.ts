import { isReply, type Message, type NewMessage } from '@mendlane/domain';
import { prepare, type Placeholders } from '../../db/prepare';
import { refuseField } from '../../http/refusal';
import { queueMessageMail } from '../updates/mail/queue';
import type { LockedRepair } from './locked-repair';
import { predatesQuestion } from './question';
import { requireRoomForMessage } from './room';

type Appended = Omit<Message, 'at' | 'readAt'> & {
  at: Date;
  writtenAfter: number | null;
  awaitingReply: boolean;
};

/** Gives no row if the id is taken. */
const appendMessage = prepare((db, appended: Placeholders<Appended>) => {
  const { id, repairId, position, kind, body, photoPath, at, awaitingReply } = appended;
  const { senderId, senderName, senderRole, writtenAfter } = appended;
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
          writtenAfter,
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
  { photoPath, ...message }: Omit<NewMessage, 'kind'> & Pick<Message, 'kind'>,
): Promise<void> {
  const { trx, repair, actor, now } = locked;
  const position = repair.messageCount + 1;
  const stillWaiting =
    repair.awaitingReply &&
    (!isReply({ senderRole: actor.role, ...message }) || (await predatesQuestion(locked, message)));
  // A question and its one reply always fit, or the repair could not move on.
  const settlesQuestion = repair.awaitingReply && !stillWaiting;
  if (message.kind !== 'question' && !settlesQuestion) await requireRoomForMessage(locked);
  const adding = appendMessage(trx, {
    id: message.id,
    kind: message.kind,
    body: message.body,
    repairId: repair.id,
    position,
    photoPath: photoPath ?? null,
    writtenAfter: message.writtenAfter ?? null,
    senderId: actor.id,
    senderName: actor.name,
    senderRole: actor.role,
    at: now,
    awaitingReply: stillWaiting || message.kind === 'question',
  });
  const [added] = await Promise.all([adding, queueMessageMail(locked, message.kind, position)]);
  if (added.length === 0) throw refuseField('id_taken', 'id');
}
