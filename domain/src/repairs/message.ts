import * as z from 'zod';
import { idField, instantField, roleField, typedText } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { photoPathField } from './photo';

/**
 * A `question` comes with a move to info_needed. Staff settle one for a customer who answered by
 * phone or at the counter with `recorded_answer`, and for one who never did with `unreachable`.
 */
const messageKindField = z.enum(['text', 'question', 'recorded_answer', 'unreachable']);
export type MessageKind = z.infer<typeof messageKindField>;

export const messageSchema = z.object({
  id: idField,
  repairId: idField,
  position: z.int().describe('Its place in the thread, from 1 with no gaps'),
  kind: messageKindField,
  senderId: idField,
  senderName: z.string(),
  senderRole: roleField,
  body: z.string(),
  photoPath: z.string().nullable(),
  at: instantField,
  readAt: instantField.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z
  .object({
    id: idField,
    body: typedText({ max: LIMITS.messageChars, multiline: true }).default(''),
    photoPath: photoPathField.nullish(),
    kind: messageKindField.exclude(['question']).optional(),
    writtenAfter: z
      .int32()
      .min(0)
      .optional()
      .describe('The repair’s messageCount as its writer had it. It answers no later question'),
  })
  .refine(({ body, photoPath }) => body !== '' || photoPath, {
    path: ['body'],
    error: problem('message_needed'),
  });
export type NewMessage = z.infer<typeof newMessageSchema>;
