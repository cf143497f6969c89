import { fileAnswers } from '../../../http/schemas';
import { sendDownload } from '../../../http/send-download';
import type { App } from '../../../http/types';
import type { Services } from '../../../services';
import { streamArchive } from './archive';

const type = 'application/zip';

export function exportRoutes(app: App, services: Services): void {
  app.get(
    '/me/data.zip',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Download everything kept about the caller',
        tags: ['Profile'],
        response: fileAnswers(type, 'A ZIP file'),
      },
    },
    async ({ caller }, reply) => {
      const content = await streamArchive(services, caller.id);
      return sendDownload(reply, { type, fileName: 'mendlane-data.zip', content });
    },
  );
}
