import helmet from '@fastify/helmet';
import type { App } from './types';

const TWO_YEARS_SECONDS = 2 * 365 * 24 * 60 * 60;

export async function addSecurityHeaders(app: App): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: false,
    // The web app's database is WebAssembly in a worker, which asks for an isolated page.
    crossOriginEmbedderPolicy: true,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // On an isolated page, Expo starts workers from a blob.
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    // A browser would apply it to every port of localhost, and so to other people's programs.
    if (request.hostname !== 'localhost') {
      reply.header('strict-transport-security', `max-age=${TWO_YEARS_SECONDS}; includeSubDomains`);
    }
    done();
  });
}
