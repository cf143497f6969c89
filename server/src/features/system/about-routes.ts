import { aboutSchema } from '@mendlane/domain';
import { version } from '../../../../package.json';
import { answers } from '../../http/schemas';
import type { App } from '../../http/types';
import { supportAddress } from '../../mail/support';
import type { Services } from '../../services';

/** Raise it only when older apps can no longer work with this server. */
const OLDEST_APP_VERSION = '0.2.0';

export function aboutRoutes(app: App, { settings }: Services): void {
  const about = {
    supportEmail: supportAddress(settings),
    version,
    oldestAppVersion: OLDEST_APP_VERSION,
    appStoreId: settings.APP_STORE_ID ?? null,
  };
  app.get(
    '/about',
    {
      config: { public: true },
      schema: {
        summary: 'Read the support address, the server’s version and the oldest supported app',
        tags: ['Service'],
        response: answers({ 200: aboutSchema }),
      },
    },
    () => about,
  );
}
