import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { request } from 'node:https';
import { text } from 'node:stream/consumers';

export interface Endpoint {
  origin: string;
  /** The PEM certificate of the authority that signed the server's. */
  ca: string;
}

export interface ApiClient {
  /** Returns any answer. The calls below throw on a refusal. */
  send: (method: string, path: string, body?: object) => Promise<{ status: number; body: unknown }>;
  get: <Answer>(path: string) => Promise<Answer>;
  post: <Answer>(path: string, body?: object) => Promise<Answer>;
  put: <Answer>(path: string, body: object) => Promise<Answer>;
  patch: <Answer>(path: string, body: object) => Promise<Answer>;
}

export async function encodeBody(body: object) {
  const encoded =
    body instanceof FormData || body instanceof Blob ? new Response(body) : Response.json(body);
  const type = encoded.headers.get('content-type') ?? '';
  return { type, bytes: Buffer.from(await encoded.arrayBuffer()) };
}

export function createApiClient({ origin, ca }: Endpoint, token?: string): ApiClient {
  const send: ApiClient['send'] = async (method, path, body) => {
    const payload = body && (await encodeBody(body));
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && { 'content-type': payload.type }),
    };
    const call = request(new URL(path, origin), { method, ca, headers }).end(payload?.bytes);
    const [answer] = (await once(call, 'response')) as [IncomingMessage];
    const content = await text(answer);
    const isJson = content && answer.headers['content-type']?.includes('json');
    return {
      status: answer.statusCode ?? 0,
      body: isJson ? (JSON.parse(content) as unknown) : content,
    };
  };

  const succeed =
    (method: string) =>
    async <Answer>(path: string, body?: object) => {
      const answer = await send(method, path, body);
      if (answer.status < 300) return answer.body as Answer;
      throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
    };

  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
  };
}
