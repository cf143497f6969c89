import { ERASURE, SIGN_IN } from '@mendlane/domain';
import { translator } from '../../../i18n';
import { isUndeliverable, sendForJob } from '../../../jobs/mail-queue';
import type { Queue } from '../../../jobs/queue';
import { composeMail } from '../../../mail/compose';
import type { Services } from '../../../services';
import { codeCutoff, codeOf, hashCode } from './codes';
import { findLocale, hasAccount, isLockedAddress } from './users';

const PURPOSES = {
  signIn: { isBarred: isLockedAddress, barred: 'signInMail.locked', code: 'signInMail.code' },
  newAddress: {
    isBarred: hasAccount,
    barred: 'emailChangeMail.taken',
    code: 'emailChangeMail.code',
  },
} as const;

/** The code is made here, as it is sent, so that only its hash is ever stored. */
export const codeQueue: Queue<{ requestId: string; language?: string }> = {
  name: 'sign-in-code',
  jobsAtOnce: 10,
  // The tries end when the request expires.
  onFailure: (services, job, error) =>
    isUndeliverable(services, job, error) ? null : 1000 * 2 ** (job.tries - 1),

  async run(services, job) {
    const { db, clock, settings } = services;
    const { requestId } = job.data;
    const code = codeOf(settings.AUTH_SECRET, requestId);
    const stillWanted = await db
      .updateTable('signInCodes')
      .set({ codeHash: hashCode(settings.AUTH_SECRET, requestId, code) })
      .where('requestId', '=', requestId)
      .where('requestedAt', '>', codeCutoff(clock()))
      .where('usedAt', 'is', null)
      .returning(['email', 'forUserId'])
      .executeTakeFirst();
    if (!stillWanted) return null;
    const { email, forUserId } = stillWanted;
    // A barred address's code is stored but never sent, so guesses at it count as at any other.
    const purpose = PURPOSES[forUserId ? 'newAddress' : 'signIn'];
    const barred = await purpose.isBarred(db, email);
    // With no account yet, it goes in the language that it was asked for in.
    const locale = await findLocale(db, forUserId && !barred ? { id: forUserId } : { email });
    const t = translator(locale, job.data.language);
    const values = { ...ERASURE, minutes: SIGN_IN.codeMinutes, returnObjects: true as const };
    const words = barred
      ? t(purpose.barred, values)
      : { ...t(purpose.code, { ...values, code }), code };
    await sendForJob(services, job, composeMail(t, { ...words, to: email }));
    return null;
  },
};

export const sweepCodes = ({ db, clock }: Services) =>
  db.deleteFrom('signInCodes').where('requestedAt', '<=', codeCutoff(clock())).execute();
