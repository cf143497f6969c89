import * as z from 'zod';
import { dateField } from '../api/fields';
import { problem } from '../problem';
import { WEEKDAYS, type Weekday } from './hours';

const TIME_PROBLEM = problem('time_format');

export const spanSchema = z.tuple([
  z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: TIME_PROBLEM, abort: true }),
  z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, { error: TIME_PROBLEM, abort: true }),
]);

export const everyWeekday = <Day extends z.ZodType>(day: Day) =>
  Object.fromEntries(WEEKDAYS.map((name) => [name, day])) as Record<Weekday, Day>;

export const hoursSchema = z.object(everyWeekday(z.array(spanSchema)));

export const closureSchema = z.object({
  from: dateField,
  to: dateField,
  reason: z.string().nullable(),
});
