import type { Problem } from '@mendlane/domain';
import { Turns } from '../turns';
import { Refusal } from './refusal';

/** How much of one kind of work a client may have under way in this process. More is a 429. */
export function clientTurns(
  problem: Problem,
  { atOnce, inAll = atOnce }: { atOnce: number; inAll?: number },
): Turns {
  const refuse = () => new Refusal('rate_limited', { problem, retryAfterSeconds: 2 });
  return new Turns({ atOnce, overflow: { after: inAll - atOnce, refuse } });
}
