import { closed, note, only, type RouteCases } from './case';

export const recordCases: RouteCases = {
  'GET /records': { by: 'staff', others: 200 },
  'GET /records.csv': { by: 'staff', others: 200 },
  'GET /repairs/:id/record.pdf': only('customer', closed('/record.pdf')),
  'GET /repairs/:id/shop-contact': only('customer', closed('/shop-contact')),
  'POST /repairs/:id/addenda': only('staff', (s) => closed('/addenda', note())(s)),
};
