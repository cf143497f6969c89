import { formatEmail } from '@mendlane/domain';
import { translator } from '../../../i18n';
import { mailQueue } from '../../../jobs/mail-queue';
import { composeMail } from '../../../mail/compose';
import { supportAddress } from '../../../mail/support';
import { findLocale } from '../auth/users';

/** Enough for its owner to know it by. The old mailbox may be someone else's by now. */
const masked = (email: string) => formatEmail(email).replace(/(?<=^.).*(?=@)/u, '•••');

/** It goes even with updates off, or to an account deleted since, as a thief might leave it. */
export const emailNoticeQueue = mailQueue<{ userId: string; changeId: string }>(
  { name: 'email-notice', jobsAtOnce: 1 },
  async ({ db, settings }, { userId, changeId }) => {
    const change = await db
      .selectFrom('emailChanges')
      .select(['oldEmail', 'newEmail'])
      .where('id', '=', changeId)
      .executeTakeFirst();
    if (!change) return undefined;
    const t = translator(await findLocale(db, { id: userId }));
    const values = { email: masked(change.newEmail), support: supportAddress(settings) };
    const words = t('emailChangeMail.notice', { ...values, returnObjects: true });
    return composeMail(t, { ...words, to: change.oldEmail });
  },
);
