import type { ReadMark } from '@mendlane/domain';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { withLockedRepair, type LockedRepair } from './locked-repair';
import { readRepairJson } from './queries';

/** A mark never moves back, nor past what there is to read. */
const advance = (seen: number, claimed: number, total: number) =>
  Math.max(seen, Math.min(claimed, total));

async function moveMark({ trx, repair, now, publish }: LockedRepair, mark: ReadMark) {
  const seenEvents = advance(repair.seenEvents, mark.events, repair.eventCount);
  const seenMessages = advance(repair.seenMessages, mark.messages, repair.messageCount);
  const seenAddenda = advance(repair.seenAddenda, mark.addenda ?? 0, repair.addendumCount);
  const moved =
    seenEvents > repair.seenEvents ||
    seenMessages > repair.seenMessages ||
    seenAddenda > repair.seenAddenda;
  if (!moved) return;

  await trx
    .updateTable('repairSides')
    .set({ seenEvents, seenMessages, seenAddenda })
    .where('repairId', '=', repair.id)
    .where('ownerId', '=', repair.ownerId)
    .execute();
  const newlyRead = trx
    .selectFrom('messages')
    .select((eb) => ['id', eb.cast(eb.val(now), 'timestamptz').as('readAt')])
    .where('repairId', '=', repair.id)
    .where('senderRole', '<>', repair.role)
    .where('position', '>', repair.seenMessages)
    .where('position', '<=', seenMessages);
  await trx
    .insertInto('messageReads')
    .columns(['messageId', 'readAt'])
    .expression(newlyRead)
    .execute();
  await publish();
}

export const markRead = (
  services: Services,
  caller: Caller,
  id: string,
  mark: ReadMark,
): Promise<string> =>
  withLockedRepair(services, caller, id, async (locked) => {
    await moveMark(locked, mark);
    return readRepairJson(locked.trx, locked.repair);
  });
