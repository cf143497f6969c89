import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import * as z from 'zod';
import type { App } from './types';

const HOME = '/app/';
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app: App, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  const config = { public: true };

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
