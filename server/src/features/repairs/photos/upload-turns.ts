import { LIMITS, problem } from '@mendlane/domain';
import { Refusal } from '../../../http/refusal';

const underWay = new Map<string, { count: number }>();

/** An upload is held in memory, so one person may have only a few under way. */
export async function withUploadTurn<Result>(
  userId: string,
  upload: () => Promise<Result>,
): Promise<Result> {
  const turns = underWay.get(userId) ?? { count: 0 };
  if (turns.count >= LIMITS.uploadsAtOnce) {
    const tooMany = problem('upload_limit', { count: LIMITS.uploadsAtOnce });
    throw new Refusal('rate_limited', { problem: tooMany, retryAfterSeconds: 2 });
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
