import { SIGN_IN } from '@mendlane/domain';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { Quota, RateCounter } from '../../../db/rate-counter';
import type { Asker } from './codes';

const PAUSE_SECONDS = 15 * secondsInMinute;

/**
 * An address has two pools. A client that has had its share today draws on the one for persistent
 * clients, so however long it keeps on, it leaves the other for the address's owner.
 */
function addressQuotas(what: string, share: number, cause: string, { email, client }: Asker) {
  const usual = { address: email, allowed: share, seconds: PAUSE_SECONDS, cause };
  return {
    today: { ...usual, of: [what, 'today', email, client], seconds: secondsInDay },
    own: { ...usual, of: [what, 'own', email, client] },
    newcomers: { ...usual, of: [what, 'newcomers', email], allowed: 2 * share },
    persistent: { ...usual, of: [what, 'persistent', email] },
  };
}

export const codesForAddress = (asker: Asker) =>
  addressQuotas('codes', 5, 'Too many codes were sent to this address.', asker);

export const guessesAtAddress = (asker: Asker) =>
  addressQuotas('guesses', 10, 'Too many wrong codes.', asker);

/** The quotas that this use falls under, given what the client has had today. */
export async function applicable(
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
  cause: 'A code was sent a moment ago.',
});

export const codesForClient = ({ client }: Asker): Quota => ({
  of: ['codes', client],
  allowed: 120,
  seconds: secondsInHour,
  cause: 'Too many codes were asked for from this network.',
});

export const guessesByClient = ({ client }: Asker): Quota => ({
  of: ['guesses', client],
  allowed: 100,
  seconds: PAUSE_SECONDS,
  cause: 'Too many wrong codes came from this network.',
});
