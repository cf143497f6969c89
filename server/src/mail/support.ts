import parseAddresses from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings';

/** MAIL_FROM may carry a name beside its address. */
export const senderAddress = ({ MAIL_FROM }: Pick<Settings, 'MAIL_FROM'>): string =>
  parseAddresses(MAIL_FROM, { flatten: true }).find(({ address }) => address)?.address ?? MAIL_FROM;

/** Where people write for help. */
export const supportAddress = (settings: Pick<Settings, 'SUPPORT_EMAIL' | 'MAIL_FROM'>): string =>
  settings.SUPPORT_EMAIL ?? senderAddress(settings);
