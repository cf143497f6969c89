import { fetch } from 'expo/fetch';
import i18next from 'i18next';
import type { WriteBytes } from '@/platform/fileTypes';
import { hasNetwork } from '@/platform/network';
import { ApiError } from './ApiError';
import { FILE_TIMEOUT_MS, whoIsCalling } from './client';
import { connection } from './connection';
import { ownUrl, withCredentials } from './credentials';
import { readRefusal, refusal } from './failures';

async function readInto(write: WriteBytes, path: string, deadline: AbortSignal) {
  async function explainNoAnswer(): Promise<never> {
    const onNetwork = deadline.aborted ? 'timeout' : 'unreachable';
    const kind = (await hasNetwork()) ? onNetwork : 'offline';
    connection.setState(kind);
    throw new ApiError({ kind, message: kind });
  }

  const caller = whoIsCalling();
  const { uri, headers } = withCredentials(path, caller?.token);
  const response = await fetch(uri, {
    headers: { ...headers, 'Accept-Language': i18next.language },
    signal: deadline,
  }).catch(explainNoAnswer);
  ownUrl(response.url);
  connection.setState('online');
  if (!response.ok) {
    const json: unknown = await response.json().catch(() => null);
    const error = readRefusal(response.status, json, response.headers.get('retry-after'));
    if (caller === whoIsCalling()) caller?.onRefusal(error);
    throw error;
  }

  const reader = response.body?.getReader();
  while (reader) {
    const { done, value } = await reader.read().catch(explainNoAnswer);
    if (caller !== whoIsCalling()) throw refusal('signed_out');
    if (done) return;
    write(value);
  }
}

/**
 * Hands a file over piece by piece. On a phone axios holds it whole, and expo-file-system's own
 * download drops a refusal's body and, on Android, gives up after ten silent seconds.
 */
export async function streamFile(path: string, write: WriteBytes, timeout = FILE_TIMEOUT_MS) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeout);
  try {
    await readInto(write, path, deadline.signal);
  } catch (error) {
    deadline.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
