import {
  REFUSALS,
  type ErrorBody,
  type Message,
  type RefusalCode,
  type Repair,
} from '@mendlane/domain';
import axios, {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig as Config,
} from 'axios';
import { device } from './device';
import { createFeed } from './feed';

interface Call {
  /** Like `POST /repairs/:id/status`. */
  route: string;
  origin: string;
  id: string;
  body: Config['data'];
  query: Config['params'];
  token: string | undefined;
}

type Handler = (call: Call) => unknown;

const ID = /[\da-f-]{36}/;

export class Reply {
  constructor(
    readonly status: number,
    readonly data: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

type Extras = Omit<ErrorBody, 'error'> & { fields?: Record<string, string>; retryAfter?: number };

export function refuse(code: RefusalCode, { fields, retryAfter, ...rest }: Extras = {}): Reply {
  const [status, params = {}] = REFUSALS[code];
  const error = { code, message: code, problem: { code, params }, fields };
  const headers = retryAfter ? { 'retry-after': String(retryAfter) } : undefined;
  return new Reply(status, { error, ...rest }, headers);
}

export const aPage = <Item>(items: Item[], next: string | null = null) => ({ items, next });

/** Answers that never arrive. */
export const DROPPED = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
export const TIMED_OUT = new AxiosError('Timeout', AxiosError.ETIMEDOUT);

const handlers = new Map<string, Handler>();
let log: Call[] = [];
let feed = createFeed();

const photoFields = (form: FormData) => ({
  id: form.getAll('id')[0],
  photo: form.getAll('photo')[0],
});

function bodyOf(data: Config['data']) {
  if (data instanceof FormData) return photoFields(data);
  return typeof data === 'string' ? JSON.parse(data) : data;
}

async function answer(config: Config) {
  const { method = '', data, params, headers } = config;
  const [url = '', search] = config.url?.split('?') ?? [];
  const call = {
    route: `${method.toUpperCase()} ${url.replace(ID, ':id')}`,
    origin: new URL(axios.getUri(config)).origin,
    id: ID.exec(url)?.[0] ?? '',
    body: bodyOf(data),
    query: search ? Object.fromEntries(new URLSearchParams(search)) : params,
    token: headers.get('Authorization')?.toString().replace('Bearer ', ''),
  };
  log.push(call);
  const handler = handlers.get(call.route);
  return handler ? handler(call) : refuse('not_found');
}

/** A file is scripted as its text. */
function encode(data: unknown, { responseType }: Config) {
  if (responseType !== 'arraybuffer') return JSON.stringify(data);
  return Uint8Array.from(Buffer.from(typeof data === 'string' ? data : JSON.stringify(data)))
    .buffer;
}

const cancellation = ({ signal }: Config) =>
  new Promise((_, reject) =>
    signal?.addEventListener?.('abort', () => reject(new CanceledError())),
  );

/** The API as a test scripts it, behind the app's real client. Unscripted routes answer 404. */
export const server = {
  /** A reply is a body, `refuse(…)`, `DROPPED`, or a function of the call that gives one. */
  on(route: string, reply: Handler | object) {
    handlers.set(route, typeof reply === 'function' ? (reply as Handler) : () => reply);
  },

  /** Leaves a route's calls waiting, and returns the function that answers them. */
  hold(route: string) {
    let release: (reply: object) => void;
    server.on(route, new Promise((resolve) => (release = resolve)));
    return (reply: object) => release(reply);
  },

  /** Changes each body on its way out, until the next test. */
  rewrite: undefined as ((body: unknown, url?: string) => unknown) | undefined,

  calls: (route: string) => log.filter((call) => call.route === route),

  /** Puts repairs, with their new messages, on the change feed. */
  publish: (repairs: Repair[], messages?: Message[]) => feed.publish(repairs, messages),

  async adapter(config: Config): Promise<AxiosResponse> {
    const result = device.online
      ? await Promise.race([answer(config), cancellation(config)])
      : DROPPED;
    if (result instanceof AxiosError) throw new AxiosError(result.message, result.code, config);
    const { status, data, headers } = result instanceof Reply ? result : new Reply(200, result);
    const body = server.rewrite?.(data, config.url) ?? data;
    const response = { status, statusText: '', data: encode(body, config), headers, config };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  },

  reset() {
    handlers.clear();
    server.rewrite = undefined;
    log = [];
    feed = createFeed();
    server.on('GET /about', {
      supportEmail: 'help@mendlane.example',
      version: '1.0.0',
      oldestAppVersion: '0.2.0',
      appStoreId: null,
    });
    server.on('POST /auth/code', {});
    server.on('POST /auth/revoke', {});
    server.on('POST /repairs/:id/read', {});
    server.on('POST /repairs/read', {});
    server.on('POST /photos', ({ body }) => ({ path: `/photos/${body.id}` }));
    server.on('GET /photos/:id', ({ query }) => `a ${query.size} photo`);
    server.on('GET /devices', aPage([]));
    server.on('GET /me/claim-offers', aPage([]));
    server.on('GET /added-repairs', aPage([]));
    server.on('GET /shops', aPage([]));
    server.on('GET /shops/:id/prices', { items: [], currency: 'USD' });
    server.on('GET /shops/:id/replies', { items: [] });
    server.on('GET /shop-photos/:id', ({ query }) => `a ${query.size} photo`);
    server.on('GET /repairs', ({ query }) => feed.read(query));
    server.on('GET /repairs/:id', ({ id }) => feed.find(id) ?? refuse('not_found'));
    server.on('GET /repairs/:id/messages', ({ id, query }) => {
      const thread = feed.thread(id);
      const end = Number(query.cursor ?? 0) + query.limit;
      return aPage(thread.slice(end - query.limit, end), end < thread.length ? String(end) : null);
    });
  },
};
