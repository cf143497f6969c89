import { SIGN_IN } from '@mendlane/domain';
import { sweepRateCounts } from '../../db/rate-counter';
import type { JobKind } from '../../jobs/queue';
import { composeLetter } from '../../mail/letter';
import { randomDigits } from '../../random';
import type { Services } from '../../services';
import { codeCutoff, hashCode } from './codes';

const codeLetter = (to: string, code: string) =>
  composeLetter({
    to,
    subject: `${code} is your Mendlane sign-in code`,
    heading: 'Your sign-in code',
    body: `Enter this code in Mendlane. It works once, for ${SIGN_IN.codeMinutes} minutes.`,
    code,
    footnote:
      'If you didn’t ask for it, you can ignore this e-mail. Never share it: no repair shop needs it.',
  });

/** The code is made here, as it is sent, so that only its hash is ever stored. */
export const sendCodeJob: JobKind<{ requestId: string }, Services> = {
  queue: {
    name: 'sign-in-code',
    retryLimit: 9,
    retryDelay: 1,
    retryBackoff: true,
    expireInSeconds: 90,
  },

  async run({ db, clock, mailer, settings }, { requestId }) {
    const now = clock();
    await db.deleteFrom('signInCodes').where('requestedAt', '<=', codeCutoff(now)).execute();
    await sweepRateCounts(db, now);

    const code = randomDigits(SIGN_IN.codeDigits);
    const stillWanted = await db
      .updateTable('signInCodes')
      .set({ codeHash: hashCode(settings.AUTH_SECRET, requestId, code) })
      .where('requestId', '=', requestId)
      .where('requestedAt', '>', codeCutoff(now))
      .returning('email')
      .executeTakeFirst();
    if (stillWanted) await mailer.send(codeLetter(stillWanted.email, code));
  },
};
