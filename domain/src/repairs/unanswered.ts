import { LIMITS } from '../limits';
import { spanMinutes, type Hours, type Schedule } from '../shop/hours';
import { openRanges } from '../shop/open-ranges';
import { DAY_MS, MINUTE_MS } from '../time/zones';

/** How long the shop is open, on average, on a day that it opens. */
function workingDayMs(hours: Hours): number {
  const days = Object.values(hours).filter((spans) => spans.length > 0);
  const minutes = days
    .flat()
    .map(spanMinutes)
    .reduce((sum, [open, close]) => sum + close - open, 0);
  return Math.round(minutes / days.length) * MINUTE_MS;
}

/**
 * When a request starts to count as unanswered: once its shop has been open for a working day
 * since. A shop that stays closed runs out of time after two weeks.
 */
export function unansweredAt(schedule: Schedule, requestedAt: Date): Date {
  const horizon = new Date(requestedAt.getTime() + LIMITS.bookingDays * DAY_MS);
  let left = workingDayMs(schedule.hours);
  for (const { opens, closes } of openRanges(schedule, requestedAt, horizon)) {
    const from = Math.max(opens.getTime(), requestedAt.getTime());
    if (from + left <= closes.getTime()) return new Date(from + left);
    left -= closes.getTime() - from;
  }
  return horizon;
}
