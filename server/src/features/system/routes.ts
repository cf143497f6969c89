import { aboutSchema } from '@mendlane/domain';
import * as z from 'zod';
import { version } from '../../../../package.json';
import { databaseAnswers } from '../../db/probe';
import { Refusal } from '../../http/refusal';
import { answers, operationsUnder } from '../../http/schemas';
import type { Routes } from '../../http/types';
import { supportAddress } from '../../mail/support';

const publicOperation = operationsUnder('Service', { public: true });
// A load balancer may share its address with the calls that it passes on. Told that a busy process
// is down, it would only overload the others.
const healthOperation = operationsUnder('Service', {
  public: true,
  rate: 'unlimited',
  spared: () => true,
});

/** Raise it only when older apps can no longer work with this server. */
const OLDEST_APP_VERSION = '0.2.0';

export const serviceRoutes: Routes = (app, { urgentDb, settings }) => {
  // Checks that overlap share one, so that they cannot pile up on a hung database.
  let probe: Promise<boolean> | undefined;
  app.get(
    '/health',
    healthOperation('Check that the server and its database answer', {
      response: answers({ 200: z.object({ status: z.literal('ok') }) }),
    }),
    async () => {
      probe ??= databaseAnswers(urgentDb).finally(() => (probe = undefined));
      if (!(await probe)) throw new Refusal('unavailable');
      return { status: 'ok' as const };
    },
  );

  const about = {
    supportEmail: supportAddress(settings),
    version,
    oldestAppVersion: OLDEST_APP_VERSION,
    appStoreId: settings.APP_STORE_ID ?? null,
  };
  app.get(
    '/about',
    publicOperation('Read the support address, the server’s version and the oldest supported app', {
      response: answers({ 200: aboutSchema }),
    }),
    () => about,
  );
};
