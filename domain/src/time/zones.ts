import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Only offsets are taken from date-fns-tz: its wall-clock conversions pass through the machine's
// own zone, so near a clock change a phone and the server could disagree about a slot.
const exactOffset = (instant: number, zone: string): number =>
  getTimezoneOffset(formatInTimeZone(instant, zone, 'xxx'));

const REMEMBERED_OFFSETS = 20_000;
const midnightOffsets = new Map<string, number>();

function offsetAtUtcMidnight(day: number, zone: string): number {
  const key = `${zone} ${day}`;
  let offset = midnightOffsets.get(key);
  if (offset === undefined) {
    if (midnightOffsets.size >= REMEMBERED_OFFSETS) midnightOffsets.clear();
    offset = exactOffset(day * DAY_MS, zone);
    midnightOffsets.set(key, offset);
  }
  return offset;
}

/** Intl is slow on phones, so it is asked about an instant only on the day that clocks change. */
export function zoneOffset(instant: number, zone: string): number {
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAtUtcMidnight(day, zone);
  return offset === offsetAtUtcMidnight(day + 1, zone) ? offset : exactOffset(instant, zone);
}

const toDateText = (utc: number): string => new Date(utc).toISOString().slice(0, 10);

/** The calendar date, as YYYY-MM-DD, that a zone has at an instant. */
export const dateInZone = (instant: Date, zone: string): string =>
  toDateText(instant.getTime() + zoneOffset(instant.getTime(), zone));

/** The time, as HH:mm, that a zone's clocks show at an instant. */
export const timeInZone = (instant: Date, zone: string): string =>
  new Date(instant.getTime() + zoneOffset(instant.getTime(), zone)).toISOString().slice(11, 16);

export const addDaysToDate = (date: string, days: number): string =>
  toDateText(Date.parse(date) + days * DAY_MS);

/**
 * The instant at which a zone's clocks show `minutes` past a date's midnight. A time that happens
 * twice is its first; one that clocks skip moves forward with them.
 */
export function instantInZone(date: string, minutes: number, zone: string): Date {
  const wall = Date.parse(date) + minutes * MINUTE_MS;
  const before = zoneOffset(wall - DAY_MS, zone);
  const after = zoneOffset(wall + DAY_MS, zone);
  const offset = [before, after].find((guess) => zoneOffset(wall - guess, zone) === guess);
  return new Date(wall - (offset ?? before));
}

export function isTimeZone(name: string): boolean {
  // Newer engines also take offsets such as "+01:00", which would never follow a clock change.
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
