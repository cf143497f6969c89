import { messageRefusal, type Message, type NewMessage } from '@mendlane/domain';
import { found, Refusal } from '../../../http/refusal';
import type { Creation } from '../../../http/send-json';
import type { Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { repairKey } from '../access';
import { addMessage } from '../add-message';
import { attachPhotos } from '../attach-photos';
import { withLockedRepair, type LockedRepair } from '../locked-repair';
import { conflict, readRepair } from '../queries';
import { predatesQuestion } from '../question';
import { findSentMessage, findSentMessageAhead } from './queries';

async function post(locked: LockedRepair, message: NewMessage): Promise<void> {
  const { trx, repair, actor } = locked;
  const { id, body, photoPath: sentPath, kind = 'text', writtenAfter } = message;
  const refusal = messageRefusal(repair, kind, actor.role);
  if (refusal === 'not_allowed') throw new Refusal(refusal);
  if (refusal) throw await conflict(trx, repair, refusal);
  if (kind !== 'text' && (await predatesQuestion(locked, message))) {
    throw new Refusal('no_open_question', {
      problem: 'question_changed',
      repair: await readRepair(trx, repair),
    });
  }
  const [photoPath] = await attachPhotos(locked, 'photoPath', sentPath ? [sentPath] : []);
  await addMessage(locked, { id, kind, body, photoPath, writtenAfter });
  await locked.publish();
}

export async function sendMessage(
  services: Services,
  caller: Caller,
  repairId: string,
  message: NewMessage,
): Promise<Creation<Message>> {
  const key = { ...repairKey(caller, repairId), messageId: message.id, senderId: caller.id };
  try {
    const sent = await withLockedRepair(services, caller, repairId, async (locked) => {
      await post(locked, message);
      return findSentMessageAhead(locked.trx, key);
    });
    return { created: true, json: found(sent()).json };
  } catch (error) {
    // A repeat is always refused above, at the latest for its id.
    const [earlier] = error instanceof Refusal ? await findSentMessage(services.db, key) : [];
    if (!earlier) throw error;
    return { created: false, json: earlier.json };
  }
}
