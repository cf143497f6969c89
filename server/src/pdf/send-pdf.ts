import { LIMITS } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { clientGone } from '../http/client-gone';
import { clientTurns } from '../http/client-turns';
import type { App, Reply } from '../http/types';
import type { Services } from '../services';
import { openThreadPool } from '../thread-pool';
import type drawPdf from '../threads/pdf';
import type { PdfContent } from './content';

interface Pdf {
  t: TFunction;
  gather: () => Promise<PdfContent>;
  /** Without its extension. */
  fileName: (content: PdfContent) => string;
}

/** Gives the way to answer with a PDF. One person's are drawn in turn, which leaves a thread for others. */
export function createPdfSender(app: App, { clock, fontsDir }: Services) {
  const draw = openThreadPool<typeof drawPdf>(app, { name: 'pdf', threads: 2, waiting: 32 });
  const turns = clientTurns('exports_under_way', { atOnce: 1, inAll: LIMITS.pdfsAtOnce });

  return async (reply: Reply, { t, gather, fileName }: Pdf) => {
    const gone = clientGone(reply);
    let name = '';
    async function makeTask() {
      const content = await gather();
      name = fileName(content);
      return { content, language: t('language'), fontsDir, now: clock() };
    }
    const file = await turns.run(reply.request.caller.id, () => draw(makeTask, gone), gone);
    return reply
      .type('application/pdf')
      .header('content-disposition', `attachment; filename="${name}.pdf"`)
      .send(file);
  };
}
