import * as z from 'zod';
import { dateField, optionalText } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { isTimeZone } from '../time/offsets';
import { findOverlaps, WEEKDAYS, type Weekday } from './hours';

const TIME_PROBLEM = problem('time_format');

const spanSchema = z.tuple([
  z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: TIME_PROBLEM, abort: true }),
  z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, { error: TIME_PROBLEM, abort: true }),
]);

const everyWeekday = <Day extends z.ZodType>(day: Day) =>
  Object.fromEntries(WEEKDAYS.map((name) => [name, day])) as Record<Weekday, Day>;

export const hoursSchema = z.object(everyWeekday(z.array(spanSchema)));

/** A day that is left out is closed. */
export const typedHoursSchema = z
  .strictObject(
    everyWeekday(
      z
        .array(spanSchema)
        .max(LIMITS.spansPerDay, problem('span_limit', { count: LIMITS.spansPerDay }))
        .default([]),
    ),
  )
  .superRefine((hours, context) => {
    if (WEEKDAYS.every((day) => hours[day].length === 0)) {
      context.addIssue(problem('never_open'));
    }
    for (const { day, span, earlier } of findOverlaps(hours)) {
      const message = problem('hours_overlap', {
        span: span.join('–'),
        earlier: earlier.join('–'),
      });
      context.addIssue({ code: 'custom', path: [day], message });
    }
  });

export const closureSchema = z.object({
  from: dateField,
  to: dateField,
  reason: z.string().nullable(),
});

export const typedClosureSchema = closureSchema
  .extend({ reason: optionalText({ max: LIMITS.nameChars }).default(null) })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: problem('closure_reversed'),
  });

export const timezoneField = z
  .string()
  .trim()
  .max(LIMITS.nameChars)
  .refine(isTimeZone, problem('timezone_unknown'));
