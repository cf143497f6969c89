import { isReply } from '@mendlane/domain';
import type { LockedRepair } from './locked-repair';

interface Written {
  writtenAfter?: number | null;
}

/** The place in the thread of the shop's latest question. */
async function questionPosition({ trx, repair }: LockedRepair): Promise<number> {
  const question = await trx
    .selectFrom('messages')
    .select('position')
    .where('repairId', '=', repair.id)
    .where('kind', '=', 'question')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return question?.position ?? 0;
}

/** A message that does not say what its writer had is taken as written on arrival. */
const cameAfter = ({ writtenAfter }: Written, position: number): boolean =>
  (writtenAfter ?? position) >= position;

export async function predatesQuestion(locked: LockedRepair, message: Written): Promise<boolean> {
  if (cameAfter(message, locked.repair.messageCount)) return false;
  return !cameAfter(message, await questionPosition(locked));
}

/** Whether the thread holds a reply to the latest question. */
export async function hasReply(locked: LockedRepair): Promise<boolean> {
  const position = await questionPosition(locked);
  const later = await locked.trx
    .selectFrom('messages')
    .select(['kind', 'senderRole', 'writtenAfter'])
    .where('repairId', '=', locked.repair.id)
    .where('position', '>', position)
    .execute();
  return later.some((message) => isReply(message) && cameAfter(message, position));
}
