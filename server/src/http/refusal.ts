import { REFUSALS, type ErrorBody, type RefusalCode } from '@mendlane/domain';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

interface Details extends Omit<ErrorBody, 'error'> {
  /** In place of the code's usual sentence. */
  message?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** Thrown anywhere in a request to answer with an error body. It rolls back a transaction. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: RefusalCode, { message, fields, retryAfterSeconds, ...rest }: Details = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage);
    this.status = status;
    this.body = { error: { code, message: this.message, fields }, ...rest };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const invalidField = (field: string, problem: string): Refusal =>
  new Refusal('invalid', { fields: { [field]: problem } });

/** A refusal whose sentence also belongs beside one field of the form. */
export const refuseField = (code: RefusalCode, field: string): Refusal =>
  new Refusal(code, { fields: { [field]: REFUSALS[code][1] } });

export function refuseUntil(until: Date, now: Date, cause: string): Refusal {
  const wait = formatDistanceStrict(until, now, { roundingMethod: 'ceil' });
  return new Refusal('rate_limited', {
    message: `${cause} Try again in ${wait}.`,
    retryAfterSeconds: differenceInSeconds(until, now, { roundingMethod: 'ceil' }),
  });
}

/** The one row that a request names, or a 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
