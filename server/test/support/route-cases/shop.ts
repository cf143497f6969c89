import { only, shop, type RouteCases } from './case';

export const shopCases: RouteCases = {
  'POST /shops': { by: 'founder', call: (s) => ['/shops', s.newShop], others: [403, 422] },
  'PATCH /shops/:id': only('staff', shop({ name: 'Canal Fixers' })),
};
