import { at, lookUp, shop, type RouteCases } from './case';

export const discoveryCases: RouteCases = {
  'GET /places': lookUp('/places?q=Brooklyn'),
  'GET /geocode': {
    by: 'staff',
    call: () => [`/geocode?addressText=200 Canal St 10013&country=US&${at}`],
    others: [403, 200],
  },
  'GET /suggestions': lookUp(`/suggestions?q=Canal&${at}`),
  'GET /towns': lookUp(`/towns?${at}`),
  'GET /shops': lookUp(`/shops?${at}`),
  'GET /shops/map': lookUp(`/shops/map?west=-75&south=40&east=-73&north=41&zoom=8&${at}`),
  'GET /shops/:id': { by: 'customer', call: shop(), others: 200 },
};
