import { LIMITS } from '@mendlane/domain';
import { clientGone } from '../../../http/client-gone';
import { clientTurns } from '../../../http/client-turns';
import type { App, Reply } from '../../../http/types';
import type { Services } from '../../../services';
import { openThreadPool } from '../../../thread-pool';
import { pdfFileName, type PdfSource } from './documents';

export interface PdfTask {
  source: PdfSource;
  fontsDir: string;
  now: Date;
}

/** One person's are drawn in turn, which leaves a thread for others. */
function createPdfSender(app: App, { clock, fontsDir }: Services) {
  const draw = openThreadPool<PdfTask, Uint8Array>(app, { name: 'pdf', threads: 2, waiting: 32 });
  const turns = clientTurns('exports_under_way', { atOnce: 1, inAll: LIMITS.pdfsAtOnce });

  return async (reply: Reply, gather: () => Promise<PdfSource>) => {
    const gone = clientGone(reply);
    let fileName = '';
    async function makeTask() {
      const source = await gather();
      fileName = pdfFileName(source);
      return { source, fontsDir, now: clock() };
    }
    const file = await turns.run(reply.request.caller.id, () => draw(makeTask, gone), gone);
    return reply
      .type('application/pdf')
      .header('content-disposition', `attachment; filename="${fileName}"`)
      .send(file);
  };
}

const senders = new WeakMap<App, ReturnType<typeof createPdfSender>>();

/** The way to answer with a PDF. All of an app's routes share its threads and its limits. */
export function pdfSenderOf(app: App, services: Services) {
  const sender = senders.get(app) ?? createPdfSender(app, services);
  senders.set(app, sender);
  return sender;
}
