import { SIGN_IN, type Problem } from '@mendlane/domain';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { Quota, RateCounter } from '../../../db/rate-counter';
import type { Asker } from './codes';

const PAUSE_SECONDS = 15 * secondsInMinute;

/**
 * An address has two pools. A client that has had its share today draws on the one for persistent
 * clients, so however long it keeps on, it leaves the other for the address's owner.
 */
function addressQuotas(what: string, share: number, cause: Problem, { email, client }: Asker) {
  const usual = { address: email, allowed: share, seconds: PAUSE_SECONDS, cause };
  return {
    today: { ...usual, of: [what, 'today', email, client], seconds: secondsInDay },
    own: { ...usual, of: [what, 'own', email, client] },
    newcomers: { ...usual, of: [what, 'newcomers', email], allowed: 2 * share },
    persistent: { ...usual, of: [what, 'persistent', email] },
  };
}

export const codesForAddress = (asker: Asker) =>
  addressQuotas('codes', 5, 'codes_to_address', asker);

export const guessesAtAddress = (asker: Asker) =>
  addressQuotas('guesses', 10, 'guesses_at_address', asker);

/** The quotas that this use falls under, given what the client has had today. */
export async function quotasThatApply(
  counter: RateCounter,
  { today, own, newcomers, persistent }: ReturnType<typeof addressQuotas>,
): Promise<Quota[]> {
  return [own, (await counter.count(today)) ? persistent : newcomers];
}

export const resendPause = ({ email, client }: Asker): Quota => ({
  of: ['resend', email, client],
  address: email,
  allowed: 1,
  seconds: SIGN_IN.resendSeconds,
  cause: 'code_just_sent',
});

export const codesForClient = ({ client }: Asker): Quota => ({
  of: ['codes', client],
  allowed: 120,
  seconds: secondsInHour,
  cause: 'codes_from_network',
});

export const guessesByClient = ({ client }: Asker): Quota => ({
  of: ['guesses', client],
  allowed: 100,
  seconds: PAUSE_SECONDS,
  cause: 'guesses_from_network',
});
