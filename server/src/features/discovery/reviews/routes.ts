import {
  readReviewsSchema,
  receivedReviewPageSchema,
  repairReviewSchema,
  reviewPageSchema,
  reviewQuerySchema,
  reviewReplySchema,
  reviewReportSchema,
  reviewRequestsSchema,
  reviewSchema,
  typedReviewSchema,
  unreadReviewsSchema,
} from '@mendlane/domain';
import { answers, idParams, noContent, operationsUnder } from '../../../http/schemas';
import type { Caller } from '../../../http/session';
import type { Routes } from '../../../http/types';
import { repairKey } from '../../repairs/access';
import { withLockedRepair, type LockedRepair } from '../../repairs/locked-repair';
import { requireMember } from '../../shop/membership';
import { readPublicShop, readVisibleShop } from '../../shop/queries';
import { readRepairReview } from './of-repair';
import { listReviews, toPublicReview, toReview } from './queries';
import { declineRequest, reviewRequestsOf } from './requests';
import { putReply, putReport, removeReply, withdrawReport } from './respond';
import { findUnreadReviews, markReviewsRead } from './unread';
import { putReview, readReview, removeReview } from './write';

const operation = operationsUnder('Reviews');
const publicOperation = operationsUnder('Reviews', { public: true });
const answersReview = { params: idParams, response: answers({ 200: reviewSchema }) };

export const reviewRoutes: Routes = (app, services) => {
  const { db, clock } = services;

  const changeReview = (
    { caller, params }: { caller: Caller; params: { id: string } },
    change: (locked: LockedRepair) => Promise<void>,
  ) =>
    withLockedRepair(services, caller, params.id, async (locked) => {
      await change(locked);
      return readReview(locked);
    });

  app.get(
    '/shops/:id/reviews',
    publicOperation('List a shop’s reviews, newest first', {
      params: idParams,
      querystring: reviewQuerySchema,
      response: answers({ 200: reviewPageSchema }),
    }),
    async (request) => {
      const shop = await readPublicShop(db, request.params.id, request);
      const page = await listReviews(db, shop.id, { ...request.query, withHidden: false });
      return { ...page, items: page.items.map((row) => toPublicReview(row, shop.timezone)) };
    },
  );

  app.get(
    '/shops/:id/received-reviews',
    operation('List your shop’s reviews with their repairs and reports, hidden ones too', {
      params: idParams,
      querystring: reviewQuerySchema,
      response: answers({ 200: receivedReviewPageSchema }),
    }),
    async ({ params, query, caller }) => {
      requireMember(caller, params.id);
      const shop = await readVisibleShop(db, params.id, caller);
      const page = await listReviews(db, shop.id, { ...query, withHidden: true });
      return { ...page, items: page.items.map((row) => toReview(row, shop.timezone, 'staff')) };
    },
  );

  app.get(
    '/shops/:id/unread-reviews',
    operation('List the newest reviews that nobody on your team has read', {
      params: idParams,
      response: answers({ 200: unreadReviewsSchema }),
    }),
    async ({ params, caller }) => {
      requireMember(caller, params.id);
      return { items: await findUnreadReviews(db, params.id), next: null };
    },
  );

  app.post(
    '/shops/:id/reviews/read',
    operation('Mark reviews as read, for your whole team', {
      params: idParams,
      body: readReviewsSchema,
      response: noContent,
    }),
    async ({ params, body, caller }, reply) => {
      requireMember(caller, params.id);
      await markReviewsRead(db, params.id, body.ids);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/repairs/:id/review',
    operation('Read a repair’s review, or whether you can write one', {
      params: idParams,
      response: answers({ 200: repairReviewSchema }),
    }),
    ({ params, caller }) => readRepairReview(db, repairKey(caller, params.id), clock()),
  );

  app.put(
    '/repairs/:id/review',
    operation('Write or edit the review of your collected repair', {
      ...answersReview,
      body: typedReviewSchema,
    }),
    (request) => changeReview(request, (locked) => putReview(locked, request.body)),
  );

  app.delete(
    '/repairs/:id/review',
    operation('Remove your review, with any reply', { params: idParams, response: noContent }),
    async ({ params, caller }, reply) => {
      await withLockedRepair(services, caller, params.id, removeReview);
      return reply.code(204).send(null);
    },
  );

  app.put(
    '/repairs/:id/review/reply',
    operation('Give or correct your shop’s one reply to a review', {
      ...answersReview,
      body: reviewReplySchema,
    }),
    (request) => changeReview(request, (locked) => putReply(locked, request.body)),
  );

  app.delete(
    '/repairs/:id/review/reply',
    operation('Remove your shop’s reply', answersReview),
    (request) => changeReview(request, removeReply),
  );

  app.put(
    '/repairs/:id/review/report',
    operation('Report a review of your shop to the admin', {
      ...answersReview,
      body: reviewReportSchema,
    }),
    (request) => changeReview(request, (locked) => putReport(locked, request.body)),
  );

  app.delete(
    '/repairs/:id/review/report',
    operation('Withdraw your shop’s report', answersReview),
    (request) => changeReview(request, withdrawReport),
  );

  app.get(
    '/me/review-requests',
    operation('List the repairs that you are asked to review, newest first', {
      response: answers({ 200: reviewRequestsSchema }),
    }),
    async ({ caller }) => ({
      items: await reviewRequestsOf(db, caller.id, clock()).execute(),
      next: null,
    }),
  );

  app.delete(
    '/me/review-requests/:id',
    operation('Stop being asked to review a repair', { params: idParams, response: noContent }),
    async ({ params, caller }, reply) => {
      await withLockedRepair(services, caller, params.id, declineRequest);
      return reply.code(204).send(null);
    },
  );
};
