import { photoIdOf, type NewMessage } from '@mendlane/domain';
import * as z from 'zod';

export const messageDraftSchema = z.object({
  id: z.string(),
  body: z.string(),
  photoPath: z.string().nullish(),
  morePhotos: z.array(z.string()).optional(),
  /** The thread's length at the last edit, so that it answers no question that came later. */
  writtenAfter: z.number().optional(),
});
export type MessageDraft = z.infer<typeof messageDraftSchema>;

export const NO_DRAFT: MessageDraft = { id: '', body: '' };

export const draftPhotos = ({ photoPath, morePhotos = [] }: MessageDraft): string[] =>
  photoPath ? [photoPath, ...morePhotos] : [];

export const withPhotos = ([photoPath, ...morePhotos]: string[]) => ({ photoPath, morePhotos });

/** A message holds one photo, so each further one follows in a message of its own. */
export const withMorePhotos = (message: NewMessage, morePhotos: string[] = []): NewMessage[] => [
  message,
  ...morePhotos.map((photoPath) => ({ ...message, id: photoIdOf(photoPath), body: '', photoPath })),
];

/** Puts an unsent message back, ahead of whatever has been written since. */
export const withTakenBack = (draft: MessageDraft, message: MessageDraft): MessageDraft => ({
  id: draft.id || message.id,
  writtenAfter: draft.writtenAfter ?? message.writtenAfter,
  body: [message.body, draft.body].filter(Boolean).join('\n'),
  ...withPhotos([...draftPhotos(message), ...draftPhotos(draft)]),
});
