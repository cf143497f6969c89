import {
  problemKey,
  readProblem,
  REFUSALS,
  usualProblem,
  writeProblem,
  type ErrorBody,
  type Problem,
  type ProblemParts,
  type RefusalCode,
} from '@mendlane/domain';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

interface Details extends Omit<ErrorBody, 'error'> {
  /** In place of the code's usual one. */
  problem?: Problem;
  fields?: Record<string, Problem>;
  retryAfterSeconds?: number;
}

/** Zod words some faults itself: those of a value that no form could send. */
const partsOf = (problem: Problem): ProblemParts =>
  readProblem(problem) ?? { code: 'malformed', params: { detail: problem } };

/** Thrown anywhere in a request to answer with an error body. It rolls back a transaction. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    private readonly details: Details = {},
  ) {
    super(code);
  }

  answer(t: TFunction): { status: number; body: ErrorBody; retryAfterSeconds?: number } {
    const { code } = this;
    const { problem = usualProblem(code), fields = {}, retryAfterSeconds, ...rest } = this.details;
    const word = (parts: ProblemParts) => t(problemKey(parts), parts.params);

    const cause = partsOf(problem);
    const error: ErrorBody['error'] = { code, message: word(cause), problem: cause };
    for (const [path, fault] of Object.entries(fields)) {
      const parts = partsOf(fault);
      (error.fields ??= {})[path] = word(parts);
      (error.fieldProblems ??= {})[path] = parts;
    }
    return { status: REFUSALS[code][0], body: { error, ...rest }, retryAfterSeconds };
  }
}

export const invalidField = (field: string, problem: Problem): Refusal =>
  new Refusal('invalid', { fields: { [field]: problem } });

/** A refusal whose sentence also belongs beside one field of the form. */
export const refuseField = (code: RefusalCode, field: string, details?: Details): Refusal =>
  new Refusal(code, { ...details, fields: { [field]: usualProblem(code) } });

const UNITS = Object.entries({ day: secondsInDay, hour: secondsInHour, minute: secondsInMinute });

/** The cause's sentence ends in `$t(retry)`, which words the wait that is added here. */
export function refuseUntil(until: Date, now: Date, cause: Problem): Refusal {
  const seconds = (until.getTime() - now.getTime()) / 1000;
  const [unit, size] = UNITS.find(([, length]) => seconds >= length) ?? ['second', 1];
  const { code, params } = partsOf(cause);
  return new Refusal('rate_limited', {
    problem: writeProblem({ code, params: { ...params, count: Math.ceil(seconds / size), unit } }),
    retryAfterSeconds: Math.ceil(seconds),
  });
}

/** The one row that a request names, or a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
