import { at, lookUp, shop, type RouteCase, type RouteCases } from './case';

const browse = (url: string): RouteCase => ({ ...lookUp(url), by: 'anyone' });

export const discoveryCases: RouteCases = {
  'GET /places': browse('/places?q=Brooklyn'),
  'GET /geocode': {
    by: 'staff',
    call: () => [`/geocode?addressText=200 Canal St 10013&country=US&${at}`],
    others: [403, 200],
  },
  'GET /suggestions': browse(`/suggestions?q=Canal&${at}`),
  'GET /models': browse(`/models?kind=laptop&${at}`),
  'GET /towns': browse(`/towns?${at}`),
  'GET /shops': browse(`/shops?${at}`),
  'GET /shops/map': browse(`/shops/map?west=-75&south=40&east=-73&north=41&zoom=8&${at}`),
  'GET /app/shops/:id': { by: 'anyone', call: (s) => [`/app/shops/${s.shopId}`], others: 200 },
  'GET /shops/:id/preview.jpg': {
    by: 'anyone',
    call: (s) => [`/shops/${s.shopId}/preview.jpg`],
    others: 200,
  },
  'GET /robots.txt': browse('/robots.txt'),
  'GET /sitemap.xml': browse('/sitemap.xml'),
  'GET /sitemap-:part.xml': browse('/sitemap-1.xml'),
  'GET /shops/:id': { by: 'anyone', call: shop(), others: 200 },
};
