import type { Scene } from '../scene';
import { only, type RouteCase, type RouteCases } from './case';

const SCREEN = { kind: 'laptop', service: 'screen', model: 'XPS 13', fromMinor: 18_900 };

const prices =
  (rest = '', body?: object): RouteCase['call'] =>
  (s: Scene) => [`/shops/${s.shopId}/prices${rest}`, body];

export const priceCases: RouteCases = {
  'GET /shops/:id/prices': { by: 'anyone', call: prices(), others: 200 },
  'PUT /shops/:id/prices': only('staff', prices('', { items: [SCREEN] })),
  'PATCH /shops/:id/prices': only('staff', prices('', { changes: [{ from: null, to: SCREEN }] })),
  'GET /shops/:id/prices.csv': only('staff', prices('.csv')),
  'POST /shops/:id/prices/preview': only(
    'staff',
    prices('/preview', Buffer.from('Kind,Service,Price\nLaptop,Screen,189')),
  ),
};
