import * as z from 'zod';
import { translatorFor } from '../../../http/language';
import type { Routes } from '../../../http/types';
import { addPages, pageOptions, sendPage } from '../../../pages/serve';
import { userOfToken } from './link';
import { unsubscribePage } from './pages';
import { findShopOfContact, stopUpdates, wantsUpdates } from './queries';

const PATH = '/unsubscribe/:token';
const options = pageOptions({ params: z.object({ token: z.string() }) });

export const unsubscribeRoutes: Routes = (app, services) => {
  const { db } = services;
  addPages(app, (pages) => {
    // Mail scanners follow links, so this one only asks.
    pages.get(PATH, options, async ({ params }, reply) => {
      const t = translatorFor(reply);
      const userId = await userOfToken(services, params.token);
      if (!userId) return sendPage(reply.code(404), t, unsubscribePage(t, 'unknown'));
      const state = (await wantsUpdates(db, userId)) ? 'on' : 'off';
      return sendPage(reply, t, unsubscribePage(t, state, await findShopOfContact(db, userId)));
    });

    // For both the page's button and a mail program's own. RFC 8058 allows no redirect.
    pages.post(PATH, options, async ({ params }, reply) => {
      const t = translatorFor(reply);
      const userId = await userOfToken(services, params.token);
      if (!userId) return sendPage(reply.code(404), t, unsubscribePage(t, 'unknown'));
      await stopUpdates(db, userId);
      return sendPage(reply, t, unsubscribePage(t, 'off', await findShopOfContact(db, userId)));
    });
  });
};
