import type { Readable } from 'node:stream';
import { LIMITS } from '@mendlane/domain';
import { asAttachment } from './attachment';
import { whenClosed } from './client-gone';
import { clientTurns } from './client-turns';
import type { Reply } from './types';

interface Download {
  type: string;
  fileName: string;
  open: () => Promise<Readable>;
}

const turns = clientTurns('exports_under_way', { atOnce: LIMITS.downloadsAtOnce });

async function stream(reply: Reply, { type, fileName, open }: Download): Promise<void> {
  const content = await open();
  // Fastify would close an HTTP/2 stream with NO_ERROR, and half a file would pass for whole.
  content.once('error', (error) => {
    if (!reply.raw.destroyed) reply.log.error({ err: error }, 'export failed');
    reply.raw.destroy(error);
  });
  asAttachment(reply, type, fileName).send(content);
  await new Promise<void>((resolve) => {
    whenClosed(reply, resolve);
  });
}

/** Streams a long file. It counts as under way until its last byte, or until the client leaves. */
export const sendDownload = (reply: Reply, download: Download): Promise<void> =>
  turns.run(reply.request.caller.id, () => stream(reply, download));
