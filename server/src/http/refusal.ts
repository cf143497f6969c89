import { REFUSALS, type ErrorBody, type RefusalCode } from '@mendlane/domain';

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
