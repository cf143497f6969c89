import parseAddresses from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings';

/** Where people write for help. MAIL_FROM may carry a name beside its address. */
export const supportAddress = ({
  SUPPORT_EMAIL,
  MAIL_FROM,
}: Pick<Settings, 'SUPPORT_EMAIL' | 'MAIL_FROM'>): string =>
  SUPPORT_EMAIL ??
  parseAddresses(MAIL_FROM, { flatten: true }).find(({ address }) => address)?.address ??
  MAIL_FROM;
