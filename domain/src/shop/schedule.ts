import * as z from 'zod';
import { dateField, optionalText } from '../api/fields';
import { LIMITS } from '../limits';
import { isTimeZone } from '../time/zones';
import { findOverlaps, WEEKDAYS, type Weekday } from './hours';

const TIME_PROBLEM = 'Use a time like 09:30.';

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
        .max(LIMITS.spansPerDay, `A day has at most ${LIMITS.spansPerDay} opening times.`)
        .default([]),
    ),
  )
  .superRefine((hours, context) => {
    if (WEEKDAYS.every((day) => hours[day].length === 0)) {
      context.addIssue('Open on at least one day.');
    }
    for (const { day, span, earlier } of findOverlaps(hours)) {
      const message = `${span.join('–')} overlaps ${earlier.join('–')}.`;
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
    error: 'The last day can’t be before the first.',
  });

export const timezoneField = z
  .string()
  .trim()
  .max(LIMITS.nameChars)
  .refine(isTimeZone, 'Use a time zone like Europe/London.');
