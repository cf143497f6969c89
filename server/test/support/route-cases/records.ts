import { closed, note, only, open, type RouteCases } from './case';

export const recordCases: RouteCases = {
  'GET /records': { by: 'staff', others: 200 },
  'GET /records.csv': { by: 'staff', others: 200 },
  'GET /repairs/:id/record.pdf': only('customer', closed('/record.pdf')),
  'GET /repairs/:id/receipt.pdf': only('customer', closed('/receipt.pdf')),
  'GET /repairs/:id/slip.pdf': only('staff', (s) => [`/repairs/${s.walkIn.id}/slip.pdf`]),
  'GET /repairs/:id/tag.pdf': only('staff', open('/tag.pdf')),
  'GET /shops/:id/poster.pdf': only('staff', (s) => [`/shops/${s.shopId}/poster.pdf`]),
  'POST /repairs/scan': only('staff', (s) => ['/repairs/scan', { code: s.repair.reference }]),
  'GET /repairs/:id/shop-contact': only('customer', closed('/shop-contact')),
  'POST /repairs/:id/addenda': only('staff', (s) => closed('/addenda', note())(s)),
};
