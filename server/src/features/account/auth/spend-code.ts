import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN } from '@mendlane/domain';
import { subMinutes } from 'date-fns/subMinutes';
import type { Trx } from '../../../db/database';
import { RateCounter } from '../../../db/rate-counter';
import { Refusal } from '../../../http/refusal';
import { codeCutoff, hashAsker, hashCode, type Asker } from './codes';
import {
  quotasThatApply,
  codesForAddress,
  guessesAtAddress,
  guessesByClient,
  resendPause,
} from './quotas';

export type Guess = Asker & { code: string };

export type Miss = 'wrong_code' | 'code_used_up';

export const refuseMiss = (miss: Miss) =>
  new Refusal('wrong_code', { problem: miss, fields: { code: miss } });

/** A wrong code returns and does not throw, so that its count commits. */
export async function spendCode(trx: Trx, guess: Guess, secret: string, now: Date) {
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
  const quotas = [...(await quotasThatApply(counter, atAddress)), guessesByClient(guess)];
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
