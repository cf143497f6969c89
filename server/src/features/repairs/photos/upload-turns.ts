import { LIMITS } from '@mendlane/domain';
import { Refusal } from '../../../http/refusal';

const underWay = new Map<string, { count: number }>();

/** An upload is held in memory, so one person may have only a few under way. */
export async function withUploadTurn<Result>(
  userId: string,
  upload: () => Promise<Result>,
): Promise<Result> {
  const turns = underWay.get(userId) ?? { count: 0 };
  if (turns.count >= LIMITS.uploadsAtOnce) {
    const message = `Send at most ${LIMITS.uploadsAtOnce} photos at a time.`;
    throw new Refusal('rate_limited', { message, retryAfterSeconds: 2 });
  }
  turns.count += 1;
  underWay.set(userId, turns);
  try {
    return await upload();
  } finally {
    turns.count -= 1;
    if (turns.count === 0) underWay.delete(userId);
  }
}
