import * as z from 'zod';
import { optionalText } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { isTimeZone } from '../time/offsets';
import { findOverlaps, WEEKDAYS } from './hours';
import { closureSchema, everyWeekday, spanSchema } from './schedule';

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
