import { createHmac } from 'node:crypto';
import { type SignedIn } from '@mendlane/domain';
import { transact } from '../../../db/transact';
import type { Services } from '../../../services';
import type { SessionDevice } from './device';
import { isOpen, openSession, tokenFor } from './sessions';
import { refuseMiss, spendCode, type Guess, type Miss } from './spend-code';
import { ensureUser, isLockedAddress, readUser } from './users';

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
  if (typeof outcome === 'string') throw refuseMiss(outcome);
  return outcome;
}
