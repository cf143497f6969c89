import type { Status } from '../statuses';
import type { Schedule } from './hours';
import { openRanges } from './open-ranges';
import { zoneOffset } from './shop-time';
import { SLOT_MS } from './slots';

interface Booked {
  status: Status;
  confirmedSlot: string | null;
}

const startOf = ({ confirmedSlot }: Booked): number => Date.parse(confirmedSlot ?? '');

const comingDropOffs = <Repair extends Booked>(repairs: Repair[], now: Date): Repair[] =>
  repairs
    .filter((repair) => repair.status === 'accepted' && startOf(repair) > now.getTime())
    .sort((a, b) => startOf(a) - startOf(b));

/**
 * Confirmed drop-offs at which the shop is shut, soonest first. One that is merely out of step
 * with the slots now on offer still finds the door open.
 */
export function strandedDropOffs<Repair extends Booked>(
  schedule: Schedule,
  repairs: Repair[],
  now: Date,
): Repair[] {
  const coming = comingDropOffs(repairs, now);
  const last = coming.at(-1);
  if (!last) return [];
  const ranges = openRanges(schedule, now, new Date(startOf(last) + SLOT_MS));
  const isOpen = (time: number) =>
    ranges.some(({ opens, closes }) => opens.getTime() <= time && time < closes.getTime());
  return coming.filter(
    (repair) => !isOpen(startOf(repair)) || !isOpen(startOf(repair) + SLOT_MS - 1),
  );
}

export interface Disruption<Repair> {
  /** Those that the shop was open for, and would not be. */
  stranded: Repair[];
  /** How many would show at another time of day, as they do in another time zone. */
  retimed: number;
}

/** What a change of schedule would do to confirmed drop-offs; null if nothing. */
export function disruptionOf<Repair extends Booked>(
  { before, after }: { before: Schedule; after: Schedule },
  repairs: Repair[],
  now: Date,
): Disruption<Repair> | null {
  const already = new Set(strandedDropOffs(before, repairs, now));
  const stranded = strandedDropOffs(after, repairs, now).filter((repair) => !already.has(repair));
  const retimed = comingDropOffs(repairs, now)
    .map(startOf)
    .filter(
      (time) => zoneOffset(time, before.timezone) !== zoneOffset(time, after.timezone),
    ).length;
  return stranded.length > 0 || retimed > 0 ? { stranded, retimed } : null;
}
