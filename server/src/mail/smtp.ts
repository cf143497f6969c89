import { urlToHttpOptions } from 'node:url';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { VERIFIED_TLS } from '../tls';
import type { Mailer } from './delivery';

const PATIENCE_MS = 15_000;

/** The URL gives only the address and login: passed whole, its query could turn TLS off. */
export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = new URL(settings.SMTP_URL);
  const secure = url.protocol === 'smtps:';
  const transport = createTransport({
    host: urlToHttpOptions(url).hostname ?? undefined,
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: true,
    tls: VERIFIED_TLS,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send(mail) {
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM, headers });
    },
  };
}
