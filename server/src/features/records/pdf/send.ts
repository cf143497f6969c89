import { LIMITS } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { asAttachment } from '../../../http/attachment';
import { clientGone } from '../../../http/client-gone';
import { clientTurns } from '../../../http/client-turns';
import { translatorFor } from '../../../http/language';
import type { App, Reply } from '../../../http/types';
import type { Services } from '../../../services';
import { openThreadPool } from '../../../thread-pool';
import { readShopLanguage } from '../../shop/queries';
import { pdfFileName, type PdfSource } from './documents';

export interface PdfTask {
  source: PdfSource;
  language: string;
  fontsDir: string;
  now: Date;
}

/** A shop's papers are in its language. A record or a history is in its reader's. */
async function languageOf(db: Db, source: PdfSource, reply: Reply): Promise<string> {
  if (source.document === 'record' || source.document === 'history') {
    return translatorFor(reply)('language');
  }
  return readShopLanguage(db, source.document === 'poster' ? source.shop.id : source.repair.shopId);
}

/** One person's are drawn in turn, which leaves a thread for others. */
function createPdfSender(app: App, { db, clock, fontsDir, threadsDir }: Services) {
  const draw = openThreadPool<PdfTask, Uint8Array>(app, {
    threadsDir,
    name: 'pdf',
    threads: 2,
    waiting: 32,
  });
  const turns = clientTurns('exports_under_way', { atOnce: 1, inAll: LIMITS.pdfsAtOnce });

  return async (reply: Reply, gather: () => Promise<PdfSource>) => {
    const gone = clientGone(reply);
    let fileName = '';
    async function makeTask() {
      const source = await gather();
      fileName = pdfFileName(source);
      return { source, language: await languageOf(db, source, reply), fontsDir, now: clock() };
    }
    const file = await turns.run(reply.request.caller.id, () => draw(makeTask, gone), gone);
    return asAttachment(reply, 'application/pdf', fileName).send(file);
  };
}

const senders = new WeakMap<App, ReturnType<typeof createPdfSender>>();

/** The way to answer with a PDF. All of an app's routes share its threads and its limits. */
export function pdfSenderOf(app: App, services: Services) {
  const sender = senders.get(app) ?? createPdfSender(app, services);
  senders.set(app, sender);
  return sender;
}
