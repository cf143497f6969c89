import * as z from 'zod';
import { idField, queryNumber } from '../api/fields';
import { cursorField, pageOf, pageQuerySchema } from '../api/paging';
import { LIMITS } from '../limits';
import { messageSchema } from '../repairs/message';
import { repairSchema } from '../repairs/repair';

const WAIT_PROBLEM = `A call waits 0 to ${LIMITS.feedWaitSeconds} seconds.`;

export const feedQuerySchema = pageQuerySchema.extend({
  since: cursorField.optional().describe('From an earlier answer; left out for a first sync'),
  wait: queryNumber(
    z.int(WAIT_PROBLEM).min(0, WAIT_PROBLEM).max(LIMITS.feedWaitSeconds, WAIT_PROBLEM),
  )
    .optional()
    .describe('Seconds to hold the call while nothing has changed'),
  threads: z.stringbool().optional().describe('Adds the latest messages of each listed repair'),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedSchema = pageOf(repairSchema).extend({
  since: z.string().describe('Resumes after this page'),
  reset: z.boolean().describe('This page starts a full sync: drop what earlier ones gave'),
  messages: z.array(messageSchema).optional(),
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
    .max(LIMITS.readMarks, `Mark at most ${LIMITS.readMarks} repairs at a time.`),
});
export type ReadMarks = z.infer<typeof readMarksSchema>['marks'];
