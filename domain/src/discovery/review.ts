import * as z from 'zod';
import {
  deviceKindField,
  idField,
  optionalText,
  queryNumber,
  typedText,
  wholeNumber,
} from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/paging';
import { LIMITS, REVIEWS } from '../limits';
import { problem } from '../problem';
import { serviceField } from '../repairs/services';
import { ratingSchema } from './rating';
import { REVIEW_OBSTACLES } from './review-rules';

const starsField = wholeNumber(1, 5, 'stars_needed');

export const typedReviewSchema = z.object({
  stars: starsField,
  body: optionalText({ max: REVIEWS.chars, multiline: true }),
});
export type TypedReview = z.infer<typeof typedReviewSchema>;

export const reviewReplySchema = z.object({
  body: typedText({ max: REVIEWS.chars, min: 1, tooShort: 'review_reply_needed', multiline: true }),
  replaces: z.string().nullish().describe('The reply that this one corrects, as you last read it'),
});
export type ReviewReply = z.infer<typeof reviewReplySchema>;

export const REPORT_REASONS = ['abusive', 'personal_details', 'off_topic', 'other'] as const;
const reportReasonField = z.enum(REPORT_REASONS, problem('report_reason_needed'));

export const reviewReportSchema = z
  .object({
    reason: reportReasonField,
    note: optionalText({ max: REVIEWS.chars, multiline: true }),
  })
  .refine(({ reason, note }) => reason !== 'other' || Boolean(note), {
    path: ['note'],
    error: problem('report_note_needed'),
  });
export type ReviewReport = z.infer<typeof reviewReportSchema>;

const publicReviewSchema = z.object({
  id: idField,
  stars: z.int(),
  body: z.string().nullable(),
  firstName: z.string(),
  month: z.string().describe('When it was first written, like 2027-03'),
  deviceKind: deviceKindField,
  service: serviceField.nullable(),
  edited: z.boolean(),
  reply: z.string().nullable().describe('The shop’s'),
});
export type PublicReview = z.infer<typeof publicReviewSchema>;

/** As the two sides of its repair see it. */
export const reviewSchema = publicReviewSchema.extend({
  repairId: idField,
  hidden: z.boolean().describe('By the admin. It is then neither shown nor counted'),
  report: z
    .enum(['waiting', 'settled'])
    .nullish()
    .describe('For staff alone: whether the admin has dealt with the shop’s report'),
});
export type Review = z.infer<typeof reviewSchema>;

export const repairReviewSchema = z.object({
  review: reviewSchema.nullable(),
  obstacle: z.enum(REVIEW_OBSTACLES).nullable().describe('What keeps you from writing one'),
});
export type RepairReview = z.infer<typeof repairReviewSchema>;

export const reviewQuerySchema = pageQuerySchema.extend({
  stars: queryNumber(starsField).optional(),
});
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

const summarySchema = z.object({
  rating: ratingSchema,
  spread: z.array(z.int()).describe('How many of the counted reviews give one to five stars'),
});
export type ReviewSummary = z.infer<typeof summarySchema>;

export const reviewPageSchema = pageOf(publicReviewSchema).extend(summarySchema.shape);
export const receivedReviewPageSchema = pageOf(reviewSchema).extend(summarySchema.shape);

export const reviewRequestsSchema = pageOf(z.object({ repairId: idField }));

export const unreadReviewsSchema = pageOf(z.object({ id: idField }));

export const readReviewsSchema = z.object({ ids: z.array(idField).min(1).max(LIMITS.pageSize) });
