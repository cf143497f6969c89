import { once } from 'node:events';
import { connect, type OutgoingHttpHeaders } from 'node:http2';
import { errorBodySchema } from '@mendlane/domain';
import type { Endpoint } from '../../../dev/api-client';

export interface RawCall {
  method?: string;
  url: string;
  token?: string;
  headers?: OutgoingHttpHeaders;
  body?: string | Buffer;
}

/** Past this, a call counts as hung. */
const PATIENCE_MS = 30_000;

export const JSON_TYPE = { 'content-type': 'application/json' };

export async function encodeForm(form: FormData) {
  const encoded = new Response(form);
  const headers = { 'content-type': String(encoded.headers.get('content-type')) };
  return { headers, body: Buffer.from(await encoded.arrayBuffer()) };
}

export function refusalCode(bytes: Buffer): string | undefined {
  try {
    return errorBodySchema.parse(JSON.parse(bytes.toString())).error.code;
  } catch {
    return undefined;
  }
}

/** One HTTP/2 connection that sends bytes as they are. A call ends once its stream has closed. */
export function openWire({ origin, ca }: Endpoint) {
  const session = connect(origin, { ca, maxSessionMemory: 500 });

  async function send({ method = 'GET', url, token, headers, body }: RawCall) {
    const authorization = token && `Bearer ${token}`;
    const stream = session.request(
      { ':method': method, ':path': url, authorization, ...headers },
      { endStream: body === undefined, signal: AbortSignal.timeout(PATIENCE_MS) },
    );
    let status = 0;
    const chunks: Buffer[] = [];
    stream.on('response', (answer) => (status = Number(answer[':status'])));
    stream.on('data', (chunk: Buffer) => chunks.push(chunk));
    if (body !== undefined) stream.end(body);
    await once(stream, 'close');
    return { status, bytes: Buffer.concat(chunks) };
  }

  return { session, send, close: () => session.destroy() };
}

export type Wire = ReturnType<typeof openWire>;
