import { aboutSchema } from '@mendlane/domain';
import { version } from '../../../../package.json';
import { answers } from '../../http/schemas';
import type { App } from '../../http/types';
import { supportAddress } from '../../mail/support';
import type { Services } from '../../services';

export function aboutRoutes(app: App, { settings }: Services): void {
  const about = { supportEmail: supportAddress(settings), version };
  app.get(
    '/about',
    {
      config: { public: true },
      schema: {
        summary: 'Read the support address and the server’s version',
        tags: ['Service'],
        response: answers({ 200: aboutSchema }),
      },
    },
    () => about,
  );
}
