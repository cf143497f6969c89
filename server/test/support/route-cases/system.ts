import type { RouteCases } from './case';

export const systemCases: RouteCases = {
  'GET /': { by: 'anyone', others: 302 },
  'GET /app': { by: 'anyone', others: 302 },
  'GET /app/*': { by: 'anyone', call: () => ['/app/profile'], others: 200 },
  'GET /health': { by: 'anyone', others: 200 },
  'GET /about': { by: 'anyone', others: 200 },
  'GET /time-zones': { by: 'anyone', others: 200 },
  'GET /openapi.json': { by: 'anyone', others: 200 },
  'GET /map/:z/:x/:y': { by: 'anyone', call: () => ['/map/2/1/1'], others: 200 },
  'GET /fonts/plus-jakarta-sans-500.woff2': { by: 'anyone', others: 200 },
  'GET /fonts/plus-jakarta-sans-800.woff2': { by: 'anyone', others: 200 },
  'GET /unsubscribe/:token': { by: 'anyone', call: (s) => [s.unsubscribePath], others: 200 },
  'POST /unsubscribe/:token': { by: 'anyone', call: (s) => [s.unsubscribePath], others: 200 },
};
