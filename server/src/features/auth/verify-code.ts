import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN, type CodeCheck, type SignedIn } from '@mendlane/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { Trx } from '../../db/database';
import { refuseField, refuseUntil } from '../../http/refusal';
import type { Services } from '../../services';
import { ensureUser, readUser } from '../users/queries';
import { codeCutoff, hashCode } from './codes';
import { openSession } from './sessions';

const FAILURES_ALLOWED = 10;
const FAILURE_MINUTES = 15;

const lapseOf = (failure: Date) => addMinutes(failure, FAILURE_MINUTES);

/** A wrong code returns and does not throw, so that its count commits. */
async function spendCode(trx: Trx, { email, code }: CodeCheck, secret: string, now: Date) {
  const sent = await trx
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('requestedAt', '>', codeCutoff(now))
    .where('tries', '<', SIGN_IN.codeTries)
    .forUpdate()
    .executeTakeFirst();
  if (!sent?.codeHash) return false;

  const failures = sent.failedAt.filter((failure) => lapseOf(failure) > now);
  const blocking = failures.at(-FAILURES_ALLOWED);
  if (blocking) throw refuseUntil(lapseOf(blocking), now, 'Too many wrong codes.');

  if (timingSafeEqual(sent.codeHash, hashCode(secret, sent.requestId, code))) {
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    return true;
  }
  await trx
    .updateTable('signInCodes')
    .set({ tries: sent.tries + 1, failedAt: [...failures, now] })
    .where('email', '=', email)
    .execute();
  return false;
}

export async function verifyCode(
  { db, clock, settings }: Services,
  check: CodeCheck,
): Promise<SignedIn> {
  const now = clock();
  const signedIn = await db.transaction().execute(async (trx) => {
    if (!(await spendCode(trx, check, settings.AUTH_SECRET, now))) return null;
    const userId = await ensureUser(trx, check.email, now);
    return { token: await openSession(trx, userId, now), user: await readUser(trx, userId) };
  });
  if (!signedIn) throw refuseField('wrong_code', 'code');
  return signedIn;
}
