import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Routes } from '../../http/types';
import { fontModule, fontPath, PAGE_FONT_WEIGHTS } from '../../pages/font-files';
import { pageOptions } from '../../pages/serve';

const HEADERS = { 'content-type': 'font/woff2', 'cache-control': 'public, max-age=31536000' };

/** The typeface of the public pages. */
export const fontRoutes: Routes = (app) => {
  for (const weight of PAGE_FONT_WEIGHTS) {
    const file = createRequire(import.meta.url).resolve(fontModule(weight));
    app.get(fontPath(weight), pageOptions({}), async (_request, reply) =>
      reply.headers(HEADERS).send(await readFile(file)),
    );
  }
};
