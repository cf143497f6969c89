import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import * as z from 'zod';
import type { App } from './types';

const HOME = '/app/';
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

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

/** A plugin, so that only the app's files pay for the headers that a page needs. */
export async function webApp(app: App, { root }: { root: string }): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    // The API's policy, which allows nothing, would outrank the one below.
    reply.removeHeader('content-security-policy');
    done();
  });
  await app.register(helmet, {
    strictTransportSecurity: false,
    xContentTypeOptions: false,
    xFrameOptions: { action: 'deny' },
    // The web app's database is WebAssembly in a worker, which asks for an isolated page.
    crossOriginEmbedderPolicy: true,
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  const config = { public: true, rate: 'appFiles' } as const;

  for (const path of ['/', '/app']) {
    app.get(path, { config, schema: { hide: true } }, (_request, reply) => reply.redirect(HOME));
  }

  app.get(
    `${HOME}*`,
    { config, schema: { hide: true, params: z.object({ '*': z.string() }) } },
    ({ params: { '*': path } }, reply) => {
      // A path with no extension is a link to a screen, which the app opens for itself.
      const file = extname(path) ? path : 'index.html';
      const caching = CONTENT_HASH.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 };
      return reply.header('vary', 'accept-encoding').sendFile(file, caching);
    },
  );
}
