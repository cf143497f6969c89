import { closed, only, type RouteCases } from './case';

export const reviewCases: RouteCases = {
  'GET /me/review-requests': { by: 'customer', others: 200 },
  'DELETE /me/review-requests/:id': only('customer', (s) => [`/me/review-requests/${s.record.id}`]),
  'PUT /repairs/:id/review': only('customer', closed('/review', { stars: 4, body: 'Quick work.' })),
  'GET /repairs/:id/review': only('customer', closed('/review')),
  'GET /shops/:id/reviews': {
    by: 'anyone',
    call: (s) => [`/shops/${s.shopId}/reviews`],
    others: 200,
  },
  'GET /shops/:id/received-reviews': only('staff', (s) => [`/shops/${s.shopId}/received-reviews`]),
  'GET /shops/:id/unread-reviews': only('staff', (s) => [`/shops/${s.shopId}/unread-reviews`]),
  'POST /shops/:id/reviews/read': only('staff', (s) => [
    `/shops/${s.shopId}/reviews/read`,
    { ids: [s.record.id] },
  ]),
  'PUT /repairs/:id/review/reply': only('staff', closed('/review/reply', { body: 'Thank you.' })),
  'DELETE /repairs/:id/review/reply': only('staff', closed('/review/reply')),
  'PUT /repairs/:id/review/report': only(
    'staff',
    closed('/review/report', { reason: 'other', note: 'It names a colleague.' }),
  ),
  'DELETE /repairs/:id/review/report': only('staff', closed('/review/report')),
  'DELETE /repairs/:id/review': only('customer', closed('/review')),
};
