export const LOCK_NOT_AVAILABLE = '55P03';

// Postgres's classes for lost connections, exhausted resources and shutdowns, then the system's.
const OUTAGE_CODES = /^(08|53|57P|ECONN|ENOENT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|EPIPE|ETIMEDOUT)/;
// The driver's own errors have no code.
const OUTAGE_MESSAGES = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Whether trying again later could help, as opposed to a fault in the request or the code. */
export const isDatabaseOutage = ({ code = '', message }: Error & { code?: string }): boolean =>
  code === LOCK_NOT_AVAILABLE || OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message);

export const isLockBusy = (error: unknown): error is Error =>
  error instanceof Error && 'code' in error && error.code === LOCK_NOT_AVAILABLE;
