import { errorBodySchema, REFUSALS, type RefusalCode } from '@mendlane/domain';
import { AxiosError, type AxiosResponse } from 'axios';
import { hasNetwork } from '@/platform/network';
import { ApiError } from './ApiError';

const UNANSWERED = {
  offline: 'You’re offline. Connect, then try again.',
  insecure: 'Can’t connect securely. Check your network, then try again.',
  timeout: 'Mendlane took too long to answer. Please try again.',
};

export const refusal = (code: RefusalCode): ApiError =>
  new ApiError({ kind: 'refused', code, message: REFUSALS[code][1] });

/** A call for a file gets bytes back even when it is refused. */
function jsonOf({ data, config }: AxiosResponse<unknown>): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(data as ArrayBuffer)));
  } catch {
    return null;
  }
}

export function readRefusal(response: AxiosResponse<unknown>): ApiError {
  const body = errorBodySchema.safeParse(jsonOf(response));
  // Any other body comes from something in between, such as a load balancer.
  if (!body.success) return refusal('unavailable');

  const { error, repair, places } = body.data;
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return new ApiError({ kind: 'refused', ...error, repair, places, retryAfterSeconds });
}

/** Apps are not told why a connection failed, so on a live network it counts as insecure. */
export async function explainSilence(error: AxiosError): Promise<ApiError> {
  const onNetwork = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'insecure';
  const kind = (await hasNetwork()) ? onNetwork : 'offline';
  return new ApiError({ kind, message: UNANSWERED[kind] });
}
