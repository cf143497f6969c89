import { MINUTE_MS } from '@mendlane/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 30 * MINUTE_MS;
/** Enough for three days. */
const TRIES = 155;

/** When to send an e-mail that has failed this often; null once it is given up. */
export const retryAt = (tries: number, now: Date): Date | null =>
  tries < TRIES
    ? addMilliseconds(now, Math.min(FIRST_WAIT_MS * 2 ** (tries - 1), LONGEST_WAIT_MS))
    : null;
