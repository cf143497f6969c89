import { LIMITS } from '../limits';
import { addDaysToDate, dateInZone } from '../time/zones';
import { isClosed, type Role, type Status } from './statuses';

/** Either side may move the drop-off, until the device is handed in. */
export const canReschedule = (status: Status): boolean => status === 'accepted';

export const canSetEstimate = (status: Status, role: Role): boolean =>
  role === 'staff' && !isClosed(status);

/** From when the shop takes the job until the work is done. */
export const canSetReadyBy = (status: Status, role: Role): boolean =>
  role === 'staff' && !isClosed(status) && status !== 'submitted' && status !== 'ready';

/** The dates that a shop may promise, in its own time. */
export function readyByRange(now: Date, timezone: string): { first: string; last: string } {
  const first = dateInZone(now, timezone);
  return { first, last: addDaysToDate(first, LIMITS.readyByDays) };
}
