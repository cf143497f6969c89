import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN, type SignedIn } from '@mendlane/domain';
import type { Trx } from '../../../db/database';
import { RateCounter } from '../../../db/rate-counter';
import { transact } from '../../../db/transact';
import { refuseField } from '../../../http/refusal';
import type { Services } from '../../../services';
import { codeCutoff, hashAsker, hashCode, type Asker } from './codes';
import type { SessionDevice } from './device';
import {
  applicable,
  codesForAddress,
  guessesAtAddress,
  guessesByClient,
  resendPause,
} from './quotas';
import { openSession } from './sessions';
import { ensureUser, isLockedAddress, readUser } from './users';

type Guess = Asker & { code: string };

/** A wrong code returns and does not throw, so that its count commits. */
async function spendCode(trx: Trx, guess: Guess, secret: string, now: Date) {
  const askerHash = hashAsker(secret, guess);
  const sent = await trx
    .selectFrom('signInCodes')
    .selectAll()
    .where('askerHash', '=', askerHash)
    .where('requestedAt', '>', codeCutoff(now))
    .where('tries', '<', SIGN_IN.codeTries)
    .forUpdate()
    .executeTakeFirst();
  if (!sent?.codeHash) return false;

  const counter = new RateCounter(trx, secret, now);
  const atAddress = guessesAtAddress(guess);
  const quotas = [...(await applicable(counter, atAddress)), guessesByClient(guess)];
  await counter.spend(quotas);

  if (timingSafeEqual(sent.codeHash, hashCode(secret, sent.requestId, guess.code))) {
    await trx.deleteFrom('signInCodes').where('askerHash', '=', askerHash).execute();
    await counter.refund([atAddress.today, ...quotas]);
    // The mail was wanted, so the owner's next device need not wait for its own.
    await counter.reset([resendPause(guess), ...Object.values(codesForAddress(guess))]);
    return true;
  }
  await trx
    .updateTable('signInCodes')
    .set({ tries: sent.tries + 1 })
    .where('askerHash', '=', askerHash)
    .execute();
  return false;
}

export async function verifyCode(
  services: Services,
  guess: Guess,
  device: SessionDevice,
): Promise<SignedIn> {
  const now = services.clock();
  const signedIn = await transact(services, async (trx) => {
    if (!(await spendCode(trx, guess, services.settings.AUTH_SECRET, now))) return null;
    if (await isLockedAddress(trx, guess.email)) return null;
    const userId = await ensureUser(trx, guess.email, now);
    return {
      token: await openSession(trx, userId, device, now),
      user: await readUser(trx, userId),
    };
  });
  if (!signedIn) throw refuseField('wrong_code', 'code');
  return signedIn;
}
