import { isClosed, type NewMessage } from '@mendlane/domain';
import { found, Refusal } from '../../http/refusal';
import type { Creation } from '../../http/send-json';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { attachPhotos } from '../repairs/attach-photos';
import { addMessage } from '../repairs/add-message';
import { withLockedRepair } from '../repairs/locked-repair';
import { conflict } from '../repairs/queries';
import { findSentMessage } from './queries';

export const sendMessage = (
  services: Services,
  caller: Caller,
  repairId: string,
  { id, body, photoPath: sentPath, kind = 'text' }: NewMessage,
): Promise<Creation> =>
  withLockedRepair(services, caller, repairId, async (locked) => {
    const { trx, repair, actor } = locked;
    const findSent = () => findSentMessage(trx, { ...repair, messageId: id, senderId: actor.id });

    const [earlier] = await findSent();
    if (earlier) return { created: false, json: earlier.json };

    if (isClosed(repair.status)) throw await conflict(trx, repair, 'repair_closed');
    if (kind !== 'text') {
      if (actor.role !== 'staff') throw new Refusal('not_allowed');
      if (!repair.awaitingReply) throw await conflict(trx, repair, 'no_open_question');
    }
    const [photoPath] = await attachPhotos(locked, 'photoPath', sentPath ? [sentPath] : []);
    await addMessage(locked, { id, kind, body, photoPath });
    await locked.publish();
    return { created: true, json: found(await findSent()).json };
  });
