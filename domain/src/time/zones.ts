import { zoneOffset } from './offsets';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const toDateText = (date: Date): string => date.toISOString().slice(0, 10);

/** A date that reads in UTC as a zone's clocks do at an instant. It is only for display. */
export const wallClock = (instant: Date, zone: string): Date =>
  new Date(instant.getTime() + zoneOffset(instant.getTime(), zone));

/** The calendar date, as YYYY-MM-DD, that a zone has at an instant. */
export const dateInZone = (instant: Date, zone: string): string =>
  toDateText(wallClock(instant, zone));

/** The time, as HH:mm, that a zone's clocks show at an instant. */
export const timeInZone = (instant: Date, zone: string): string =>
  wallClock(instant, zone).toISOString().slice(11, 16);

export const addDaysToDate = (date: string, days: number): string =>
  toDateText(new Date(Date.parse(date) + days * DAY_MS));

/** No zone's date is before this one, since each is within a day of UTC's. */
export const earliestDateAt = (instant: Date): string => addDaysToDate(toDateText(instant), -1);

/** A day that the later month lacks becomes its last. */
export function addMonthsToDate(date: string, months: number): string {
  const from = new Date(date);
  const [year, month] = [from.getUTCFullYear(), from.getUTCMonth() + months];
  const lastDay = Date.UTC(year, month + 1, 0);
  return toDateText(new Date(Math.min(Date.UTC(year, month, from.getUTCDate()), lastDay)));
}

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
