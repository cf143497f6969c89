import { LIMITS } from '../limits';
import { addDaysToDate, dateInZone, MINUTE_MS } from '../time/zones';
import { isClosed, type Role, type Status } from './statuses';

/** Either side may move the drop-off, until the device is handed in. */
export const canReschedule = (status: Status): boolean => status === 'accepted';

interface Booked {
  status: Status;
  confirmedSlot: Date | string | null;
}

/** When the device is due at the counter, for as long as it has not come. */
export const dropOffAt = ({ status, confirmedSlot }: Booked): number | null =>
  status === 'accepted' && confirmedSlot !== null ? new Date(confirmedSlot).getTime() : null;

export const missedDropOff = (repair: Booked, now: Date): boolean =>
  (dropOffAt(repair) ?? Infinity) + LIMITS.slotMinutes * MINUTE_MS <= now.getTime();

export const canSetEstimate = (status: Status, role: Role): boolean =>
  role === 'staff' && !isClosed(status);

/** From when the shop takes the job until the work is done. */
export const canSetReadyBy = (status: Status, role: Role): boolean =>
  role === 'staff' && !isClosed(status) && status !== 'submitted' && status !== 'ready';

export const canWaitForParts = (status: Status): boolean => canSetReadyBy(status, 'staff');

interface Planned extends Booked {
  shop: { timezone: string };
  partsDue?: string | null;
}

/** The dates that a shop may promise, in its own time. None is before the drop-off or the parts. */
export function readyByRange({ partsDue, ...repair }: Planned, now: Date) {
  const { timezone } = repair.shop;
  const today = dateInZone(now, timezone);
  const arrival = dateInZone(new Date(Math.max(dropOffAt(repair) ?? 0, now.getTime())), timezone);
  const first = partsDue && partsDue > arrival ? partsDue : arrival;
  return { today, first, last: addDaysToDate(today, LIMITS.readyByDays) };
}
