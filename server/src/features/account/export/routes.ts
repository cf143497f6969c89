import { fileAnswers, operationsUnder } from '../../../http/schemas';
import { sendDownload } from '../../../http/send-download';
import type { Routes } from '../../../http/types';
import { streamArchive } from './archive';

const operation = operationsUnder('Profile', { rate: 'exports' });
const type = 'application/zip';

export const exportRoutes: Routes = (app, services) => {
  app.get(
    '/me/data.zip',
    {
      exposeHeadRoute: false,
      ...operation('Download everything kept about the caller', {
        response: fileAnswers(type, 'A ZIP file'),
      }),
    },
    ({ caller }, reply) => {
      const open = () => streamArchive(services, caller.id);
      return sendDownload(reply, { type, fileName: 'mendlane-data.zip', open });
    },
  );
};
