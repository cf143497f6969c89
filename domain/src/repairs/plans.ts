import * as z from 'zod';
import { amountField, dateField, instantField, optionalText } from '../api/fields';
import { LIMITS } from '../limits';

// Changes to an open repair that show on its timeline and leave its status as it is.

const note = optionalText({ max: LIMITS.messageChars, multiline: true });

export const rescheduleSchema = z.object({ confirmedSlot: instantField, note });
export type Reschedule = z.infer<typeof rescheduleSchema>;

export const newEstimateSchema = z.object({ estimateMinor: amountField, note });
export type NewEstimate = z.infer<typeof newEstimateSchema>;

export const readyBySchema = z.object({ readyBy: dateField.nullable(), note });
export type ReadyBy = z.infer<typeof readyBySchema>;

export const partsWaitSchema = z.object({
  partsDue: dateField.nullable().describe('Null ends the wait'),
  note,
});
export type PartsWait = z.infer<typeof partsWaitSchema>;
