import { problem, type Problem, type RefusalCode } from '@mendlane/domain';
import type { FastifyError } from 'fastify';
import { isDatabaseOutage } from '../db/outage';
import { translatorFor } from './language';
import { OVERLOADED } from './overload';
import { Refusal } from './refusal';
import type { Reply, Request } from './types';
import { discardUnreadBody } from './unread-body';

const CODES_BY_STATUS: Partial<Record<number, RefusalCode>> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

/** More than any form has. A small body with a long, faulty list must not earn a large answer. */
const FAULTS_NAMED = 200;

function toRefusal(error: FastifyError | Refusal, request: Request): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return new Refusal('not_found');
  if (error.validation) {
    const fields: Record<string, Problem> = {};
    for (const { instancePath, message = '' } of error.validation.slice(0, FAULTS_NAMED)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message as Problem;
    }
    return new Refusal('invalid', { fields });
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return new Refusal('too_large', { problem: problem('too_large', { kilobytes }) });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(CODES_BY_STATUS[error.statusCode] ?? 'bad_request');
  }
  return new Refusal(isDatabaseOutage(error) ? 'unavailable' : 'server_error');
}

/** Does all but send the body, which it returns. */
export function startErrorAnswer(error: FastifyError | Refusal, request: Request, reply: Reply) {
  const { status, body, retryAfterSeconds } = toRefusal(error, request).answer(
    translatorFor(reply),
  );
  if (status >= 500 && error !== OVERLOADED) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  discardUnreadBody(request, reply);
  reply.code(status);
  return body;
}

export function answerError(error: FastifyError | Refusal, request: Request, reply: Reply): void {
  reply.send(startErrorAnswer(error, request, reply));
}
