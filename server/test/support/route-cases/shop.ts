import { only, shop, type RouteCases } from './case';

export const shopCases: RouteCases = {
  'POST /shops': { by: 'founder', call: (s) => ['/shops', s.newShop], others: [403, 422] },
  'GET /shop-photos/:id': { by: 'anyone', call: (s) => [s.logoPath], others: 200 },
  'PATCH /shops/:id': only('staff', shop({ name: 'Canal Fixers' })),
};
