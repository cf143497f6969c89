import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Routes } from '../../http/types';
import { fontPath, PAGE_FONTS } from '../../pages/font-files';
import { pageOptions } from '../../pages/serve';

const HEADERS = { 'content-type': 'font/ttf', 'cache-control': 'public, max-age=31536000' };

/** The typeface of the public pages. */
export const fontRoutes: Routes = (app, { fontsDir }) => {
  for (const [weight, file] of Object.entries(PAGE_FONTS)) {
    app.get(fontPath(weight), pageOptions({}), async (_request, reply) => {
      const font = await readFile(join(fontsDir, file));
      return reply.headers(HEADERS).send(font);
    });
  }
};
