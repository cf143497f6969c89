import { LIMITS, ZONE_RULES_HEADER, type Page } from '@mendlane/domain';
import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from 'axios';
import retryFailures, { exponentialDelay, retryAfter } from 'axios-retry';
import i18next from 'i18next';
import type * as z from 'zod';
import { tolerant } from '@/lib/tolerant';
import { followZoneRules } from '@/offline/zoneRules';
import { apiOrigin } from '@/platform/apiOrigin';
import { ApiError, isRefusal } from './ApiError';
import { connection } from './connection';
import { ownUrl, withCredentials } from './credentials';
import { explainNoAnswer, jsonOf, readRefusal, refusal } from './failures';

export const TIMEOUT_MS = 15_000;
export const FILE_TIMEOUT_MS = 120_000;
const RETRIES = 2;
/** Told to wait any longer, a read shows the reason instead. */
const LONGEST_WAIT_MS = 3000;

interface Caller {
  token: string;
  onRefusal: (error: ApiError) => void;
}

interface Call extends Pick<
  AxiosRequestConfig<unknown>,
  'data' | 'signal' | 'timeout' | 'responseType' | 'onUploadProgress'
> {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  /** Of a body that is neither JSON nor a form. */
  contentType?: string;
  /** Whether arriving twice is harmless, as it is for a read or a write that carries its id. */
  repeatable?: boolean;
  /** Sent without the token of whoever is signed in. */
  anonymous?: boolean;
}

const http = create({
  baseURL: apiOrigin,
  // Or a path that starts with two slashes would name a host.
  allowAbsoluteUrls: false,
  timeout: TIMEOUT_MS,
  // The API has no cookies, and a browser would look for one before each call.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
  // Only what counts as a failure here can be retried.
  validateStatus: (status) => status !== 503,
});

async function mayPass(error: AxiosError): Promise<boolean> {
  if (error.code === AxiosError.ERR_NETWORK)
    return (await explainNoAnswer(error)) === 'unreachable';
  // A write that a busy server refuses stays in its form, or in the outbox with its own backoff.
  const waitMs = retryAfter(error);
  return error.config?.method === 'get' && waitMs > 0 && waitMs <= LONGEST_WAIT_MS;
}

retryFailures(http, {
  retryCondition: mayPass,
  retryDelay: (retry, error) => exponentialDelay(retry, error) * (error.response ? retry : 1),
  shouldResetTimeout: true,
});

function lastAnswer(error: unknown) {
  if (isAxiosError<unknown>(error) && error.response?.status === 503) return error.response;
  throw error;
}

let currentCaller: Caller | null = null;

export function callAs(caller: Caller | null): void {
  currentCaller = caller;
}

export const whoIsCalling = (): Caller | null => currentCaller;

async function send(
  { url, method = 'GET', repeatable = method === 'GET', contentType, ...call }: Call,
  token?: string,
) {
  const { uri, headers } = withCredentials(url, token);
  try {
    const response = await http
      .request<unknown>({
        ...call,
        url: uri.slice(apiOrigin.length),
        method,
        // Set here and not by an interceptor, which would give a retry the next account's token.
        headers: {
          ...headers,
          'Accept-Language': i18next.language,
          ...(contentType && { 'Content-Type': contentType }),
        },
        'axios-retry': { retries: repeatable ? RETRIES : 0 },
      })
      .catch(lastAnswer);
    // Each platform follows a redirect elsewhere without the token. What comes back is not ours.
    ownUrl((response.request as XMLHttpRequest | undefined)?.responseURL ?? uri);
    connection.setState('online');
    return response;
  } catch (error) {
    if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
    const kind = await explainNoAnswer(error);
    connection.setState(kind);
    throw new ApiError({ kind, message: kind });
  }
}

const fetchZoneRules = async () => (await send({ url: '/time-zones' })).data;

async function fetchBody({ anonymous, ...call }: Call): Promise<unknown> {
  const caller = anonymous ? null : currentCaller;
  const response = await send(call, caller?.token);
  // First, so that no shop or repair is shown or saved without the rules for its time.
  await followZoneRules(response.headers[ZONE_RULES_HEADER], fetchZoneRules);
  // What a visitor asked for is public, so it may arrive after they have signed in.
  if (caller && caller !== currentCaller) throw refusal('signed_out');

  if (response.status >= 400) {
    const error = readRefusal(response.status, jsonOf(response), response.headers['retry-after']);
    caller?.onRefusal(error);
    throw error;
  }
  return response.data;
}

export async function request<Answer>(
  schema: z.ZodType<Answer, Answer>,
  call: Call,
): Promise<Answer> {
  const answer = tolerant(schema).safeParse(await fetchBody(call));
  if (!answer.success) throw Object.assign(refusal('server_error'), { cause: answer.error });
  return answer.data;
}

export async function requestAll<Item>(schema: z.ZodType<Page<Item>, Page<Item>>, call: Call) {
  async function itemsFrom(cursor?: string): Promise<Item[]> {
    const params = { cursor, limit: LIMITS.pageSize };
    const { items, next } = await request(schema, { ...call, params });
    return next ? [...items, ...(await itemsFrom(next))] : items;
  }
  return itemsFrom();
}

/** Something that has gone already is what was wanted. */
export async function removeIfPresent(method: 'POST' | 'DELETE', url: string): Promise<void> {
  try {
    await fetchBody({ method, url, repeatable: true });
  } catch (error) {
    if (!isRefusal(error, 'not_found')) throw error;
  }
}

export async function requestFile(
  url: string,
  params?: object,
  timeout = FILE_TIMEOUT_MS,
): Promise<Uint8Array<ArrayBuffer>> {
  const body = await fetchBody({
    url,
    params,
    responseType: 'arraybuffer',
    timeout,
  });
  return new Uint8Array(body as ArrayBuffer);
}
