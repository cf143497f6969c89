import { constants } from 'node:http2';
import type { Readable } from 'node:stream';
import type { Reply, Request } from './types';

const DISCARDED_BYTES = 8 * 1024 * 1024;
/** For the refusal to arrive, since a reset can overtake it. */
const LINGER_MS = 3000;

/** Calls back once, when more than `bytes` have been read from here on. */
export function afterReading(body: Readable, bytes: number, act: () => void): void {
  let left = bytes;
  body.on('data', function count(chunk: Buffer | string) {
    left -= Buffer.byteLength(chunk);
    if (left >= 0) return;
    body.off('data', count);
    act();
  });
}

function cutOff({ raw }: Request) {
  if (raw.httpVersionMajor === 2) raw.stream.close(constants.NGHTTP2_CANCEL);
  else raw.destroy();
}

/**
 * Many clients read no answer until they have sent everything, so the rest of a refused body is
 * read and dropped. One that stalls, or goes on and on, is cut off.
 */
export function discardUnreadBody(request: Request, reply: Reply): void {
  const { raw } = request;
  if (raw.complete || raw.destroyed) return;
  // Fastify would hang up at once, and the client might never see why.
  reply.removeHeader('connection');
  const silence = setTimeout(cutOff, LINGER_MS, request).unref();
  raw.unpipe();
  raw.on('data', () => silence.refresh());
  raw.once('end', () => {
    clearTimeout(silence);
  });
  afterReading(raw, DISCARDED_BYTES, () => raw.pause());
  raw.resume();
}
