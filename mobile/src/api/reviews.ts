import {
  receivedReviewPageSchema,
  repairReviewSchema,
  reviewPageSchema,
  reviewRequestsSchema,
  reviewSchema,
  unreadReviewsSchema,
  type ReviewQuery,
  type ReviewReply,
  type ReviewReport,
  type TypedReview,
} from '@mendlane/domain';
import * as z from 'zod';
import { removeIfPresent, request } from './client';
import { repairUrl } from './repairs';
import { shopUrl } from './shops';

const reviewUrl = (repairId: string) => `${repairUrl(repairId)}/review`;

export const fetchShopReviews = (shopId: string, params: Partial<ReviewQuery>) =>
  request(reviewPageSchema, { url: `${shopUrl(shopId)}/reviews`, params });

export const fetchReceivedReviews = (shopId: string, params: Partial<ReviewQuery>) =>
  request(receivedReviewPageSchema, { url: `${shopUrl(shopId)}/received-reviews`, params });

export async function fetchUnreadReviews(shopId: string): Promise<string[]> {
  const { items } = await request(unreadReviewsSchema, {
    url: `${shopUrl(shopId)}/unread-reviews`,
  });
  return items.map(({ id }) => id);
}

export const markReviewsRead = (shopId: string, ids: string[]) =>
  request(z.unknown(), {
    method: 'POST',
    url: `${shopUrl(shopId)}/reviews/read`,
    data: { ids },
    repeatable: true,
  });

export const fetchRepairReview = (repairId: string) =>
  request(repairReviewSchema, { url: reviewUrl(repairId) });

/** With no data, it takes that part away. */
const change = (url: string, data?: object) =>
  request(reviewSchema, { method: data ? 'PUT' : 'DELETE', url, data, repeatable: true });

export const saveReview = (repairId: string, data: TypedReview) =>
  change(reviewUrl(repairId), data);

export const removeReview = (repairId: string) =>
  removeIfPresent('DELETE', reviewUrl(repairId)).then(() => null);

export const changeReply = (repairId: string, data?: ReviewReply) =>
  change(`${reviewUrl(repairId)}/reply`, data);

export const changeReport = (repairId: string, data?: ReviewReport) =>
  change(`${reviewUrl(repairId)}/report`, data);

export async function fetchReviewRequests(): Promise<string[]> {
  const { items } = await request(reviewRequestsSchema, { url: '/me/review-requests' });
  return items.map(({ repairId }) => repairId);
}

export const declineReviewRequest = (repairId: string) =>
  removeIfPresent('DELETE', `/me/review-requests/${repairId}`);
