import * as z from 'zod';
import { answers } from '../../http/schemas';
import { sendDownload } from '../../http/send-download';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { streamArchive } from './archive';

const type = 'application/zip';
const zipFile = { description: 'A ZIP file', content: { [type]: { schema: z.unknown() } } };

export function exportRoutes(app: App, services: Services): void {
  app.get(
    '/me/data.zip',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Download everything kept about the caller',
        tags: ['Profile'],
        response: { ...answers({}), 200: zipFile },
      },
    },
    async ({ caller }, reply) => {
      const content = await streamArchive(services, caller.id);
      return sendDownload(reply, { type, fileName: 'mendlane-data.zip', content });
    },
  );
}
