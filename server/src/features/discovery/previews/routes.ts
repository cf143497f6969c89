import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { PUBLIC_PICTURE_HEADERS } from '../../../http/headers';
import { translatorFor } from '../../../http/language';
import { idParams } from '../../../http/schemas';
import type { Routes } from '../../../http/types';
import { translator } from '../../../i18n';
import { openThreadPool } from '../../../thread-pool';
import { readVisibleShop, VISITOR } from '../../shop/queries';
import { CARD, cardOf, versionOf, type Card } from './card';
import type { CardTask } from './draw-card';
import { findPicture } from './queries';

const querystring = z.object({ language: z.string().optional() });

const CACHE_BYTES = 16 * 1024 * 1024;
const HEADERS = { 'content-type': CARD.type, ...PUBLIC_PICTURE_HEADERS };

export const previewRoutes: Routes = (app, { db, fontsDir, threadsDir }) => {
  const draw = openThreadPool<CardTask, Uint8Array>(app, {
    threadsDir,
    name: 'preview',
    threads: 1,
    waiting: 100,
  });

  async function taskFor(card: Card): Promise<CardTask> {
    const [logo, photo] = await Promise.all(
      [card.logoPath, card.photoPath].map((path) => findPicture(db, path)),
    );
    return { card, logo, photo, fontsDir };
  }

  const pictures = new LRUCache<string, Buffer, Card>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (jpeg) => jpeg.length,
    // A picture that is pushed out while it is drawn is still owed to those who asked.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) =>
      Buffer.from(await draw(() => taskFor(context))),
  });

  app.get(
    '/shops/:id/preview.jpg',
    {
      config: { public: true, rate: 'exports' },
      schema: { hide: true, params: idParams, querystring },
    },
    async ({ params, query }, reply) => {
      const t = query.language ? translator(query.language) : translatorFor(reply);
      const card = cardOf(t, await readVisibleShop(db, params.id, VISITOR));
      const picture = await pictures.forceFetch(versionOf(card), { context: card });
      return reply.headers(HEADERS).send(picture);
    },
  );
};
