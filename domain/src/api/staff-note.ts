import * as z from 'zod';
import { LIMITS } from '../limits';
import { idField, instantField, typedText } from './fields';

/** What a shop writes for itself. No customer's answer, e-mail or export holds one. */
export const staffNoteSchema = z.object({
  id: idField,
  body: z.string(),
  byName: z.string(),
  at: instantField,
});
export type StaffNote = z.infer<typeof staffNoteSchema>;

export const newStaffNoteSchema = z.object({
  id: idField,
  body: typedText({
    min: 1,
    max: LIMITS.messageChars,
    tooShort: 'Write your note.',
    multiline: true,
  }),
});
export type NewStaffNote = z.infer<typeof newStaffNoteSchema>;
