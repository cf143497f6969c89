import helmet from '@fastify/helmet';
import type { App } from './types';

const TWO_YEARS_SECONDS = 2 * 365 * 24 * 60 * 60;

const LOCAL_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
const PUBLIC_HEADERS = {
  ...LOCAL_HEADERS,
  'strict-transport-security': `max-age=${TWO_YEARS_SECONDS}; includeSubDomains`,
};

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
  connectSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // On an isolated page, Expo starts workers from a blob.
  workerSrc: ["'self'", 'blob:'],
  // React Native for Web and Expo's font loader write style elements as the app runs.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
};

/** For every answer. On localhost, HSTS would bind every port, and so other people's programs. */
export const baseHeaders = (hostname: string): Record<string, string> =>
  hostname.toLowerCase() === 'localhost' ? LOCAL_HEADERS : PUBLIC_HEADERS;

export async function addSecurityHeaders(app: App): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: false,
    xContentTypeOptions: false,
    xFrameOptions: { action: 'deny' },
    // The web app's database is WebAssembly in a worker, which asks for an isolated page.
    crossOriginEmbedderPolicy: true,
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(baseHeaders(request.hostname));
    done();
  });
}
