import { createHmac, timingSafeEqual } from 'node:crypto';
import { SIGN_IN, type SignedIn } from '@mendlane/domain';
import { subMinutes } from 'date-fns/subMinutes';
import type { Trx } from '../../../db/database';
import { RateCounter } from '../../../db/rate-counter';
import { transact } from '../../../db/transact';
import { Refusal } from '../../../http/refusal';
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
import { isOpen, openSession, tokenFor } from './sessions';
import { ensureUser, isLockedAddress, readUser } from './users';

type Guess = Asker & { code: string };

type Miss = 'wrong_code' | 'code_used_up';

/** A wrong code returns and does not throw, so that its count commits. */
async function spendCode(trx: Trx, guess: Guess, secret: string, now: Date) {
  const askerHash = hashAsker(secret, guess);
  const repeatCutoff = subMinutes(now, SIGN_IN.repeatMinutes);
  const sent = await trx
    .selectFrom('signInCodes')
    .selectAll()
    .where('askerHash', '=', askerHash)
    .forUpdate()
    .executeTakeFirst();
  if (!sent?.codeHash) return 'wrong_code';
  const expired = sent.usedAt ? sent.usedAt <= repeatCutoff : sent.requestedAt <= codeCutoff(now);
  if (expired) return 'wrong_code';
  if (sent.tries >= SIGN_IN.codeTries) return 'code_used_up';

  const counter = new RateCounter(trx, secret, now);
  const atAddress = guessesAtAddress(guess);
  const quotas = [...(await applicable(counter, atAddress)), guessesByClient(guess)];
  await counter.spend(quotas);

  const change = trx.updateTable('signInCodes').where('askerHash', '=', askerHash);
  if (!timingSafeEqual(sent.codeHash, hashCode(secret, sent.requestId, guess.code))) {
    const tries = sent.tries + 1;
    await change.set({ tries }).execute();
    return tries < SIGN_IN.codeTries ? 'wrong_code' : 'code_used_up';
  }

  await counter.refund([atAddress.today, ...quotas]);
  if (sent.usedAt) return sent;
  // Others may share a network, so only an attempt's own code can be repeated.
  if (guess.attemptId) await change.set({ usedAt: now }).execute();
  else await trx.deleteFrom('signInCodes').where('askerHash', '=', askerHash).execute();
  // The mail was wanted, so the owner's next device need not wait for its own.
  await counter.reset([resendPause(guess), ...Object.values(codesForAddress(guess))]);
  return sent;
}

/** Lets a repeat get the same token, though neither the token nor the attempt's id is stored. */
const tokenSecret = (secret: string, requestId: string, attemptId?: string) =>
  attemptId
    ? createHmac('sha256', secret).update(`token ${requestId} ${attemptId}`).digest()
    : undefined;

export async function verifyCode(
  services: Services,
  guess: Guess,
  device: SessionDevice,
): Promise<SignedIn> {
  const now = services.clock();
  const secret = services.settings.AUTH_SECRET;
  const outcome = await transact(services, async (trx): Promise<SignedIn | Miss> => {
    const sent = await spendCode(trx, guess, secret, now);
    if (typeof sent === 'string') return sent;
    if (await isLockedAddress(trx, guess.email)) return 'wrong_code';

    const userId = await ensureUser(trx, guess.email, now);
    const token = tokenFor(userId, tokenSecret(secret, sent.requestId, guess.attemptId));
    if (!sent.usedAt) await openSession(trx, userId, device, now, token);
    else if (!(await isOpen(trx, token))) return 'wrong_code';
    return { token, user: await readUser(trx, userId) };
  });
  if (typeof outcome === 'string') {
    throw new Refusal('wrong_code', { problem: outcome, fields: { code: outcome } });
  }
  return outcome;
}
