import { only, shop, type RouteCases } from './case';

const report = (name: string) =>
  only('staff', (s) => [`/shops/${s.shopId}/${name}?from=2027-03-01&to=2027-03-31`]);

export const shopCases: RouteCases = {
  'POST /shops': { by: 'founder', call: (s) => ['/shops', s.newShop], others: [403, 422] },
  'GET /shop-photos/:id': { by: 'anyone', call: (s) => [s.logoPath], others: 200 },
  'PATCH /shops/:id': only('staff', shop({ name: 'Canal Fixers' })),
  'GET /shops/:id/report': report('report'),
  'GET /shops/:id/report.csv': report('report.csv'),
};
