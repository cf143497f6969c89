import type { RefusalCode, Repair } from '@mendlane/domain';

/**
 * Why a call got no answer. No platform says why a connection failed, so `unreachable` covers a closed
 * port, a dropped call and a bad certificate alike.
 */
export type NoAnswer = 'offline' | 'unreachable' | 'timeout';

type Kind = 'refused' | NoAnswer;

interface Details {
  kind: Kind;
  message: string;
  status?: number;
  code?: RefusalCode;
  fields?: Record<string, string>;
  repair?: Repair;
  retryAfterSeconds?: number;
}

/** Every failed call. Only `refused` means that the server answered. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: Kind;
  readonly status?: number;
  readonly code?: RefusalCode;
  /** By dotted path. Like the message, each is a problem or a sentence, for `translateProblem`. */
  readonly fields: Record<string, string>;
  readonly repair?: Repair;
  readonly retryAfterSeconds?: number;
  /** When a rate limit ends, by this device's clock. A busy server is nobody's fault, and has none. */
  readonly retryAt?: number;

  constructor(details: Details) {
    super(details.message);
    this.kind = details.kind;
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.repair = details.repair;
    this.retryAfterSeconds = details.retryAfterSeconds;
    if (details.code === 'rate_limited' && details.retryAfterSeconds) {
      this.retryAt = Date.now() + details.retryAfterSeconds * 1000;
    }
  }
}

export const isRefusal = (error: unknown, code: RefusalCode): boolean =>
  error instanceof ApiError && error.code === code;
