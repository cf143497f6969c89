import type { User } from '@mendlane/domain';
import type { Trx } from '../../../db/database';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { refuseField } from '../../../http/refusal';
import { addJob } from '../../../jobs/queue';
import type { Services } from '../../../services';
import { refuseMiss, spendCode, type Guess, type Miss } from '../auth/spend-code';
import { readUser } from '../auth/users';
import { emailNoticeQueue } from './notice';

const UNIQUE_VIOLATION = '23505';

/** The address may have got an account since its code was sent. Whoever has the code may know. */
async function moveAccount(trx: Trx, id: string, email: string): Promise<void> {
  try {
    await trx
      .updateTable('users')
      .set({ authId: `email:${email}`, email })
      .where('id', '=', id)
      .execute();
  } catch (error) {
    const taken = error instanceof Error && 'code' in error && error.code === UNIQUE_VIOLATION;
    throw taken ? refuseField('address_taken', 'email') : error;
  }
}

/**
 * The account keeps its invites, which still name the old address, so that a shop learns nothing of
 * the change. A walk-in stays behind: only the address that the shop took may claim it.
 */
export async function changeEmail(
  services: Services,
  guess: Guess & { forUserId: string },
): Promise<User> {
  const { email, forUserId: userId } = guess;
  const now = services.clock();
  const outcome = await transact(services, async (trx): Promise<User | Miss> => {
    await lockRows(trx, { users: [userId] });
    const was = await readUser(trx, userId);
    // A repeat, after a lost reply.
    if (was.email === email) return was;
    const sent = await spendCode(trx, guess, services.settings.AUTH_SECRET, now);
    if (typeof sent === 'string') return sent;

    await trx
      .deleteFrom('signInCodes')
      .where((eb) => eb('email', '=', was.email).or('forUserId', '=', userId))
      .execute();
    await moveAccount(trx, userId, email);
    await trx
      .updateTable('invites')
      .set({ keptBy: userId })
      .where('email', '=', was.email)
      .where('keptBy', 'is', null)
      .execute();
    if (was.shopId)
      await trx
        .deleteFrom('invites')
        .where('shopId', '=', was.shopId)
        .where('email', '=', email)
        .execute();
    const { id: changeId } = await trx
      .insertInto('emailChanges')
      .values({ userId, oldEmail: was.email, newEmail: email, changedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await addJob(trx, emailNoticeQueue, { userId, changeId }, now);
    return { ...was, email };
  });
  if (typeof outcome === 'string') throw refuseMiss(outcome);
  return outcome;
}
