import { translator } from '../../i18n';
import { mailQueue } from '../../jobs/mail-queue';
import { composeMail } from '../../mail/compose';
import { supportAddress } from '../../mail/support';
import { findUser } from './auth/users';

/** Filled by the trigger on `users`. It concerns the account, so it goes even with updates off. */
export const suspensionMailQueue = mailQueue<{ userId: string }>(
  { name: 'suspension-mail', jobsAtOnce: 1 },
  async ({ db, settings }, { userId }) => {
    const [user] = await findUser(db, { id: userId });
    if (!user) return undefined;
    const { email: to, suspensionReason: reason } = user;
    const t = translator(user.locale);
    const values = { support: supportAddress(settings), returnObjects: true as const };
    return composeMail(t, {
      ...t(`suspensionMail.${reason ? 'imposed' : 'lifted'}`, values),
      to,
      quotes: reason ? [{ by: t('facts.reason'), text: reason }] : [],
    });
  },
);
