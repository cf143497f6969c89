import { spanMinutes, type Hours, type Schedule } from './hours';
import { bookingHorizon, openRanges } from './open-ranges';
import { MINUTE_MS } from './shop-time';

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
 * since. A shop that stays closed runs out of time at the booking horizon.
 */
export function unansweredAt(schedule: Schedule, requestedAt: Date): Date {
  const horizon = bookingHorizon(requestedAt);
  let left = workingDayMs(schedule.hours);
  for (const { opens, closes } of openRanges(schedule, requestedAt, horizon)) {
    const from = Math.max(opens.getTime(), requestedAt.getTime());
    if (from + left <= closes.getTime()) return new Date(from + left);
    left -= closes.getTime() - from;
  }
  return horizon;
}
