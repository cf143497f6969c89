import { ApiError } from '@/api/ApiError';
import { reportFailure } from '@/api/reportFailure';
import { backoffMs } from '../backoff';
import { repairIdOf, type OutboxItem } from './item';
import type { Queue } from './queue';

export interface Clock {
  now: () => number;
  /** Ends early when aborted. */
  sleep: (ms: number, signal: AbortSignal) => Promise<void>;
}

interface Parts {
  queue: Queue;
  clock: Clock;
  lifetime: AbortSignal;
  hasNetwork: () => Promise<boolean>;
  deliver: (item: OutboxItem) => Promise<void>;
  /** Hears of a failed try, with the items that it holds up. */
  onFailure: (items: OutboxItem[], error: unknown) => void;
}

const PASSING_STATUSES = [401, 408, 429];
/** A longer wait is a daily limit. Its sender should hear of it, and not see "Pending" for hours. */
const LONGEST_WAIT_SECONDS = 5 * 60;

/** The server's reason, if trying again would only get the same answer. */
function finalRefusal(error: unknown): OutboxItem['refusal'] {
  if (!(error instanceof ApiError) || !error.status || !error.code) return null;
  const { status, code, message, fields, retryAfterSeconds = 0 } = error;
  if (status === 429 && retryAfterSeconds > LONGEST_WAIT_SECONDS) return { code, message, fields };
  return status >= 500 || PASSING_STATUSES.includes(status) ? null : { code, message, fields };
}

/** Sends each repair's items one at a time, and different repairs' side by side. */
export function createDispatcher({
  queue,
  clock,
  lifetime,
  hasNetwork,
  deliver,
  onFailure,
}: Parts) {
  /** For each repair being worked on, what cuts its wait short. */
  const alarms = new Map<string, AbortController>();

  async function attempt(waiting: OutboxItem, alarm: AbortSignal) {
    const item = { ...waiting, attempts: waiting.attempts + 1 };
    queue.update(item);
    try {
      await deliver(item);
    } catch (error) {
      if (!lifetime.aborted) reportFailure('outbox', error);
      if (queue.isReplaced(item)) return;
      const refusal = finalRefusal(error);
      if (refusal) queue.update({ ...item, refusal });
      onFailure(refusal ? [item] : queue.waitingFor(repairIdOf(item)), error);
      if (refusal) return;

      const askedMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
      await Promise.all([
        clock.sleep(askedMs, lifetime),
        clock.sleep(backoffMs(item.attempts), alarm),
      ]);
    }
  }

  async function work(repairId: string) {
    while (!lifetime.aborted && queue.waitingFor(repairId).length > 0) {
      const alarm = new AbortController();
      alarms.set(repairId, alarm);
      const connected = await hasNetwork();
      const waiting = queue.waitingFor(repairId);
      if (!connected) {
        onFailure(waiting, new ApiError({ kind: 'offline', message: 'There is no network.' }));
        await clock.sleep(backoffMs(Infinity), alarm.signal);
      } else if (waiting[0] && !alarm.signal.aborted) {
        await attempt(waiting[0], alarm.signal);
      }
    }
    alarms.delete(repairId);
  }

  function start(): void {
    for (const repairId of queue.all().map(repairIdOf)) {
      if (!alarms.has(repairId)) void work(repairId);
    }
  }

  const skipBackoff = (): void => alarms.forEach((alarm) => alarm.abort());
  lifetime.addEventListener('abort', skipBackoff);

  return { start, skipBackoff };
}
