import { ERASURE, SIGN_IN } from '@mendlane/domain';
import type { Queue } from '../../../jobs/queue';
import { composeMail } from '../../../mail/compose';
import { randomDigits } from '../../../random';
import type { Services } from '../../../services';
import { codeCutoff, hashCode } from './codes';
import { isLockedAddress } from './users';

const codeMail = (to: string, code: string) =>
  composeMail({
    to,
    subject: `${code} is your Mendlane sign-in code`,
    heading: 'Your sign-in code',
    body: `Enter this code in Mendlane. It works once, for ${SIGN_IN.codeMinutes} minutes.`,
    code,
    footnote:
      'If you didn’t ask for it, you can ignore this e-mail. Never share it: no repair shop needs it.',
  });

const lockedMail = (to: string) =>
  composeMail({
    to,
    subject: 'This Mendlane account can’t be opened',
    heading: 'This account is deleted',
    body: `You can’t sign in to a deleted account. Its data is erased ${ERASURE.days} days after the deletion, or up to ${ERASURE.latestDays} while a shop still has a device. After that, this address can open a new, empty account.`,
    footnote: 'If you didn’t try to sign in, you can ignore this e-mail.',
  });

/** The code is made here, as it is sent, so that only its hash is ever stored. */
export const codeQueue: Queue<{ requestId: string }> = {
  name: 'sign-in-code',
  jobsAtOnce: 10,
  // The tries end when the request expires.
  onFailure: (_, { tries }) => 1000 * 2 ** (tries - 1),

  async run({ db, clock, mailer, settings }, { data: { requestId } }) {
    const code = randomDigits(SIGN_IN.codeDigits);
    const stillWanted = await db
      .updateTable('signInCodes')
      .set({ codeHash: hashCode(settings.AUTH_SECRET, requestId, code) })
      .where('requestId', '=', requestId)
      .where('requestedAt', '>', codeCutoff(clock()))
      .returning('email')
      .executeTakeFirst();
    if (!stillWanted) return null;
    const { email } = stillWanted;
    // A locked address's code is stored but never sent, so guesses at it count as at any other.
    const locked = await isLockedAddress(db, email);
    await mailer.send(locked ? lockedMail(email) : codeMail(email, code));
    return null;
  },
};

export const sweepCodes = ({ db, clock }: Services) =>
  db.deleteFrom('signInCodes').where('requestedAt', '<=', codeCutoff(clock())).execute();
