import { SLOT_MS } from '../booking/slots';
import type { Status } from '../repairs/statuses';
import { zoneOffset } from '../time/offsets';
import type { Schedule } from './hours';
import { openRanges } from './open-ranges';

interface Booked {
  status: Status;
  confirmedSlot: string | null;
}

const comingDropOffs = <Repair extends Booked>(repairs: Repair[], now: Date) =>
  repairs
    .filter(({ status }) => status === 'accepted')
    .map((repair) => ({ repair, start: Date.parse(repair.confirmedSlot ?? '') }))
    .filter(({ start }) => start > now.getTime())
    .sort((a, b) => a.start - b.start);

/**
 * Confirmed drop-offs at which the shop is shut, soonest first. One that is merely out of step
 * with the slots now on offer still finds the door open.
 */
export function strandedDropOffs<Repair extends Booked>(
  schedule: Schedule,
  repairs: Repair[],
  now: Date,
): Repair[] {
  const isOpen = (time: number) => openRanges(schedule, new Date(time), new Date(time)).length > 0;
  return comingDropOffs(repairs, now)
    .filter(({ start }) => !isOpen(start) || !isOpen(start + SLOT_MS - 1))
    .map(({ repair }) => repair);
}

/** The customer has been told that the shop is shut at their drop-off, and nothing has mended that. */
export function isStranded(repair: {
  status: Status;
  events: { kind: string; confirmedSlot: unknown }[];
}): boolean {
  const latest = repair.events
    .filter(
      ({ kind, confirmedSlot }) =>
        kind === 'drop_off_stranded' || kind === 'drop_off_restored' || confirmedSlot !== null,
    )
    .at(-1);
  return repair.status === 'accepted' && latest?.kind === 'drop_off_stranded';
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
  const retimed =
    before.timezone === after.timezone
      ? 0
      : comingDropOffs(repairs, now).filter(
          ({ start }) => zoneOffset(start, before.timezone) !== zoneOffset(start, after.timezone),
        ).length;
  return stranded.length > 0 || retimed > 0 ? { stranded, retimed } : null;
}
