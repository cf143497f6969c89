import * as z from 'zod';

export const draftSchema = z.object({
  id: z.string(),
  body: z.string(),
  photoPath: z.string().nullish(),
});
export type MessageDraft = z.infer<typeof draftSchema>;

export const NO_DRAFT: MessageDraft = { id: '', body: '' };

/** Puts an unsent message back, ahead of whatever has been written since. */
export const withTakenBack = (draft: MessageDraft, message: MessageDraft): MessageDraft => ({
  id: draft.id || message.id,
  body: [message.body, draft.body].filter(Boolean).join('\n'),
  photoPath: message.photoPath ?? draft.photoPath,
});
