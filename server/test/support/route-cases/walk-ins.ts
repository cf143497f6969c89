import { tokenOf, trackingPath, walkInBody } from '../walk-ins';
import { only, type RouteCase, type RouteCases } from './case';

const onWalkIn = (path: string, body?: object): RouteCase =>
  only('staff', (s) => [`/repairs/${s.walkIn.id}${path}`, body]);

export const walkInCases: RouteCases = {
  'GET /shops/:id/customers': only('staff', (s) => [`/shops/${s.shopId}/customers?q=between`]),
  'POST /shops/:id/repairs': only('staff', (s) => [`/shops/${s.shopId}/repairs`, walkInBody()]),
  'GET /track/:token': { by: 'anyone', call: (s) => [trackingPath(s.offered)], others: 200 },
  'GET /me/claim-offers': { by: 'customer', others: 200 },
  'POST /repairs/claim/preview': {
    by: 'customer',
    call: (s) => ['/repairs/claim/preview', tokenOf(s.offered)],
    others: 200,
  },
  'POST /repairs/claim/decline': {
    by: 'customer',
    call: (s) => ['/repairs/claim/decline', tokenOf(s.offered)],
    others: 204,
  },
  'POST /repairs/claim': {
    by: 'customer',
    call: (s) => ['/repairs/claim', tokenOf(s.offered)],
    others: 403,
  },
  'GET /repairs/:id/contact': onWalkIn('/contact'),
  'PATCH /repairs/:id/contact': onWalkIn('/contact', { phone: '212 555 0199' }),
  'POST /repairs/:id/contact/link': onWalkIn('/contact/link', {}),
  'PATCH /repairs/:id/entry': onWalkIn('/entry', { model: 'iPhone 13 mini' }),
  'POST /repairs/:id/void': onWalkIn('/void'),
  'POST /repairs/:id/contact/deletion': onWalkIn('/contact/deletion'),
};
