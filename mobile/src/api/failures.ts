import {
  errorBodySchema,
  problemKey,
  REFUSALS,
  usualProblem,
  writeProblem,
  type ErrorBody,
  type ProblemParts,
  type RefusalCode,
} from '@mendlane/domain';
import { AxiosError, type AxiosResponse } from 'axios';
import { exists } from 'i18next';
import { tolerant } from '@/lib/tolerant';
import { hasNetwork } from '@/platform/network';
import { ApiError, type NoAnswer } from './ApiError';

export const refusal = (code: RefusalCode): ApiError =>
  new ApiError({ kind: 'refused', status: REFUSALS[code][0], code, message: usualProblem(code) });

/** A call for a file gets bytes back even when it is refused. */
export function jsonOf({ data, config }: AxiosResponse<unknown>): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(data as ArrayBuffer)));
  } catch {
    return null;
  }
}

/** Stands for the body of something in between, such as a load balancer. */
const NOT_OURS: ErrorBody = { error: { code: 'unavailable', message: 'unavailable' } };

/** A problem that only a later server knows keeps that server's sentence. */
const problemOr = (sentence: string, parts?: ProblemParts) =>
  parts && exists(problemKey(parts)) ? writeProblem(parts) : sentence;

export function readRefusal(status: number, json: unknown, retryAfter: unknown): ApiError {
  const body = tolerant(errorBodySchema).safeParse(json).data;
  const { error, repair } = body ?? NOT_OURS;
  const retryAfterSeconds = Number(retryAfter) || undefined;
  const fields: Record<string, string> = {};
  for (const [path, sentence] of Object.entries(error.fields ?? {})) {
    fields[path] = problemOr(sentence, error.fieldProblems?.[path]);
  }
  const reason = { code: error.code, message: problemOr(error.message, error.problem), fields };
  return new ApiError({ ...reason, kind: 'refused', status, repair, retryAfterSeconds });
}

/** Android reports a timeout as ERR_NETWORK, so there only the time taken tells the two apart. */
function timedOut({ code, config }: AxiosError): boolean {
  const sentAt = config?.['axios-retry']?.lastRequestTime ?? Date.now();
  return code === AxiosError.ETIMEDOUT || Date.now() - sentAt >= (config?.timeout ?? Infinity);
}

export async function explainNoAnswer(error: AxiosError): Promise<NoAnswer> {
  const onNetwork = timedOut(error) ? 'timeout' : 'unreachable';
  return (await hasNetwork()) ? onNetwork : 'offline';
}
