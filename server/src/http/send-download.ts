import type { Readable } from 'node:stream';
import type { Reply } from './types';

interface Download {
  type: string;
  fileName: string;
  content: Readable;
}

export function sendDownload(reply: Reply, { type, fileName, content }: Download) {
  // Fastify would close an HTTP/2 stream with NO_ERROR, and half a file would pass for whole.
  content.once('error', (error) => {
    if (!reply.raw.destroyed) reply.log.error({ err: error }, 'export failed');
    reply.raw.destroy(error);
  });
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}
