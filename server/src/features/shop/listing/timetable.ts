import {
  addDaysToDate,
  bookingHorizon,
  dateInZone,
  DAY_MS,
  instantInZone,
  LIMITS,
  listSlots,
  MINUTE_MS,
  openRanges,
  type Schedule,
  type ShopQuery,
} from '@mendlane/domain';

/** A timetable is renewed at this age, and reaches as far back for lists that are being paged. */
export const TIMETABLE_LIFE_MS = DAY_MS;

export const readsTimetables = ({ openNow, sort }: Pick<ShopQuery, 'openNow' | 'sort'>): boolean =>
  openNow === true || sort === 'soonest';

export const minuteOf = (instant: Date): number => Math.floor(instant.getTime() / MINUTE_MS);

/** The starts and ends, by turns, of ordered spans, once those that `join` are made one. */
function edgesOf(spans: [number, number][], join: (gap: number) => boolean): number[] {
  const edges: number[] = [];
  for (const [start, end] of spans) {
    const last = edges.at(-1);
    if (last !== undefined && join(start - last)) edges[edges.length - 1] = Math.max(last, end);
    else edges.push(start, end);
  }
  return edges;
}

function dayStarts({ timezone }: Schedule, from: Date, until: Date): number[] {
  const starts: number[] = [];
  const last = dateInZone(until, timezone);
  for (let date = dateInZone(from, timezone); date <= last; date = addDaysToDate(date, 1)) {
    starts.push(minuteOf(instantInZone(date, 0, timezone)));
  }
  return starts;
}

/** A shop's coming days, hours and slots in UTC, so that a search needs no calendar or time zone. */
export function timetableOf(schedule: Schedule, now: Date) {
  const from = new Date(now.getTime() - TIMETABLE_LIFE_MS);
  // Twice its life, so that a late renewal does no harm.
  const until = bookingHorizon(schedule, new Date(now.getTime() + 2 * TIMETABLE_LIFE_MS));
  return {
    dayMinutes: dayStarts(schedule, from, until),
    openMinutes: edgesOf(
      openRanges(schedule, from, until).map(({ opens, closes }) => [
        minuteOf(opens),
        minuteOf(closes),
      ]),
      (gap) => gap <= 0,
    ),
    slotMinutes: edgesOf(
      listSlots(schedule, from, until).map((slot) => [minuteOf(slot), minuteOf(slot)]),
      (gap) => gap === LIMITS.slotMinutes,
    ),
  };
}
