import { errorBodySchema, REFUSALS, type ErrorBody, type RefusalCode } from '@mendlane/domain';
import { AxiosError, type AxiosResponse } from 'axios';
import { tolerant } from '@/lib/tolerant';
import { hasNetwork } from '@/platform/network';
import { ApiError } from './ApiError';

const UNANSWERED = {
  offline: 'You’re offline. Connect, then try again.',
  insecure: 'Can’t connect securely. Check your network, then try again.',
  timeout: 'Mendlane took too long to answer. Please try again.',
};

export const refusal = (code: RefusalCode): ApiError =>
  new ApiError({ kind: 'refused', status: REFUSALS[code][0], code, message: REFUSALS[code][1] });

/** A call for a file gets bytes back even when it is refused. */
function jsonOf({ data, config }: AxiosResponse<unknown>): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(data as ArrayBuffer)));
  } catch {
    return null;
  }
}

/** Stands for the body of something in between, such as a load balancer. */
const NOT_OURS: ErrorBody = { error: { code: 'unavailable', message: REFUSALS.unavailable[1] } };

export function readRefusal(response: AxiosResponse<unknown>): ApiError {
  const body = tolerant(errorBodySchema).safeParse(jsonOf(response)).data;
  const { error, repair, places } = body ?? NOT_OURS;
  const { status, headers } = response;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return new ApiError({ ...error, kind: 'refused', status, repair, places, retryAfterSeconds });
}

/** Apps are not told why a connection failed, so on a live network it counts as insecure. */
export async function explainSilence(error: AxiosError): Promise<ApiError> {
  const onNetwork = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'insecure';
  const kind = (await hasNetwork()) ? onNetwork : 'offline';
  return new ApiError({ kind, message: UNANSWERED[kind] });
}
