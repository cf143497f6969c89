export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Opening and closing time, as HH:mm. */
export type Span = [open: string, close: string];
export type Hours = Record<Weekday, Span[]>;

/** Dates on which a shop does not open, both ends included. */
export interface Closure {
  from: string;
  to: string;
  reason: string | null;
}

export interface Schedule {
  hours: Hours;
  closures: Closure[];
  timezone: string;
}

export const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

export const toMinutes = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A span in minutes from its day's midnight. One that runs overnight closes past 1440. */
export function spanMinutes([openTime, closeTime]: Span): [open: number, close: number] {
  const open = toMinutes(openTime);
  const close = closeTime === '23:59' ? DAY_MINUTES : toMinutes(closeTime);
  return [open, close > open ? close : close + DAY_MINUTES];
}

export const weekdayOf = (date: string): Weekday =>
  WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7] as Weekday;

export interface Overlap {
  day: Weekday;
  span: Span;
  earlier: Span;
  /** The day before `day` when `earlier` runs overnight. */
  earlierDay: Weekday;
}

/** Spans that open before the one ahead of them has closed, across midnight and the week's end. */
export function findOverlaps(hours: Hours): Overlap[] {
  const week = WEEKDAYS.flatMap((day, index) =>
    hours[day].map((span) => {
      const [open, close] = spanMinutes(span);
      return { day, span, open: index * DAY_MINUTES + open, close: index * DAY_MINUTES + close };
    }),
  ).sort((a, b) => a.open - b.open);

  return week.flatMap(({ day, span, open }, index) => {
    const earlier = week.at(index - 1);
    const opensAt = index === 0 ? open + WEEK_MINUTES : open;
    return earlier && opensAt < earlier.close
      ? [{ day, span, earlier: earlier.span, earlierDay: earlier.day }]
      : [];
  });
}
