import { STATUSES } from '@mendlane/domain';
import * as z from 'zod';

const isLaterValue = (issue: z.core.$ZodIssue): boolean =>
  issue.code === 'invalid_value' &&
  typeof issue.input === 'string' &&
  !STATUSES.every((status) => issue.values.includes(status));

/**
 * Also accepts what a later server may add: fields, and values of any list but the statuses.
 * The value passes untouched, so it is saved and sent back whole, and a later app can read it.
 * To show it, wrap a list's table in `withNeutral`, and give its words an `unknown` entry.
 */
export const tolerant = <Value>(schema: z.ZodType<Value, Value>) =>
  z.custom<Value>().superRefine((value, context) => {
    for (const issue of schema.safeParse(value, { reportInput: true }).error?.issues ?? []) {
      if (!isLaterValue(issue)) context.addIssue({ ...issue });
    }
  });

/** A table by a list's values, which gives `neutral` for one that this app does not know. */
export const withNeutral = <Value extends string, Entry>(
  neutral: Entry,
  table: Record<Value, Entry>,
) => new Proxy(table, { get: (known, value) => known[value as Value] ?? neutral });
