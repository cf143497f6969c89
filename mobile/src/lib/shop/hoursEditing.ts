import {
  DAY_MINUTES,
  toMinutes,
  WEEKDAYS,
  type Closure,
  type Hours,
  type Span,
  type Weekday,
} from '@mendlane/domain';

const STEP_MINUTES = 15;

/** A long closure at a busy shop strands hundreds, of which the soonest matter first. */
export const DROP_OFFS_LISTED = 30;

export const USUAL_SPAN: Span = ['09:00', '18:00'];

const weekOf = (spansOf: (day: Weekday, index: number) => Span[]): Hours =>
  Object.fromEntries(WEEKDAYS.map((day, index) => [day, spansOf(day, index)])) as Hours;

export const wholeWeek = (hours: Partial<Hours>): Hours => weekOf((day) => hours[day] ?? []);

const firstDays = (count: number, spans = [USUAL_SPAN]): Hours =>
  weekOf((_, index) => (index < count ? spans : []));

export const HOURS_PRESETS = {
  weekdays: firstDays(5),
  sixDays: firstDays(6),
  everyDay: firstDays(7),
  lunchBreak: firstDays(5, [
    ['09:00', '13:00'],
    ['14:00', '18:00'],
  ]),
  always: firstDays(7, [['00:00', '00:00']]),
};

const toTime = (minutes: number): string =>
  [Math.floor((minutes % DAY_MINUTES) / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

export const TIMES_OF_DAY = Array.from({ length: DAY_MINUTES / STEP_MINUTES }, (_, step) =>
  toTime(step * STEP_MINUTES),
);

/** A second opening that starts an hour after the last one closes. */
export const spanAfter = ([, close]: Span): Span => [
  toTime(toMinutes(close) + 60),
  toTime(toMinutes(close) + 180),
];

/** Days that are closed stay closed. */
export const copyToOpenDays = (hours: Partial<Hours>, spans: Span[]): Hours =>
  weekOf((day) => (hours[day]?.length ? spans : []));

/** It replaces one for the very same days. */
export const withClosure = (closures: Closure[], added: Closure): Closure[] => [
  ...closures.filter(({ from, to }) => from !== added.from || to !== added.to),
  added,
];
