import { LIMITS, problem, WALK_IN } from '@mendlane/domain';
import { secondsInDay } from 'date-fns/constants';
import type { Services } from '../services';
import type { Trx } from './database';
import { RateCounter } from './rate-counter';

const DAILY = {
  bookings: { usual: LIMITS.bookingsPerDay, code: 'daily_booking_limit' },
  uploads: { usual: LIMITS.uploadsPerDay, code: 'daily_upload_limit' },
  walkIns: { usual: WALK_IN.perDay, code: 'daily_walk_in_limit' },
} as const;

/** Counts one more of a person's or a shop's for the day, or refuses it. */
export function spendDailyQuota(
  { settings, clock }: Services,
  trx: Trx,
  what: keyof typeof DAILY,
  partyId: string,
): Promise<void> {
  const allowed = DAILY[what].usual * settings.RATE_LIMIT_FACTOR;
  const cause = problem(DAILY[what].code, { limit: allowed });
  const quota = { of: [what, partyId], allowed, seconds: secondsInDay, cause };
  return new RateCounter(trx, settings.AUTH_SECRET, clock()).spend([quota]);
}
