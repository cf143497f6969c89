import * as z from 'zod';
import { idField, queryNumber, wholeNumber } from '../api/fields';
import { cursorField, pageOf, pageQuerySchema } from '../api/paging';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { messageSchema } from '../repairs/message';
import { repairSchema } from '../repairs/repair';

const WAIT_PROBLEM = problem('wait_range', { count: LIMITS.feedWaitSeconds });

export const feedQuerySchema = pageQuerySchema.extend({
  since: cursorField.optional().describe('From an earlier answer; left out for a first sync'),
  wait: queryNumber(wholeNumber(0, LIMITS.feedWaitSeconds, WAIT_PROBLEM))
    .optional()
    .describe('Seconds to hold the call while nothing has changed'),
  threads: z.stringbool().optional().describe('Adds the latest messages of each listed repair'),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedSchema = pageOf(repairSchema).extend({
  since: z.string().describe('Resumes after this page'),
  reset: z.boolean().describe('This page starts a full sync: drop what earlier ones gave'),
  messages: z.array(messageSchema).optional(),
  teamVersion: z.int().optional().describe('For staff: their team’s version. A change ends a wait'),
});
export type Feed = z.infer<typeof feedSchema>;

/** How much of a repair the reader had on screen, so that later arrivals stay unread. */
export const readMarkSchema = z.object({
  events: z.int32().min(0),
  messages: z.int32().min(0),
  addenda: z.int32().min(0).optional(),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

export const readMarksSchema = z.object({
  marks: z
    .array(readMarkSchema.extend({ repairId: idField }))
    .max(LIMITS.readMarks, problem('read_mark_limit', { count: LIMITS.readMarks })),
});
export type ReadMarks = z.infer<typeof readMarksSchema>['marks'];
