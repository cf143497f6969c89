import { MINUTE_MS } from '@mendlane/domain';
import { createTransport, type NodemailerError } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import { hopFault } from '../hops/faults';
import type { Settings } from '../settings';
import { VERIFIED_TLS } from '../tls';
import { MailRefusal, type Mailer } from './delivery';
import { whatIsRefused } from './smtp-refusal';
import { parseSmtpUrl } from './url';

const PATIENCE_MS = 15_000;
/**
 * A server that is slow to acknowledge has usually taken the mail, so hanging up would double it
 * (RFC 5321, 4.5.3.2.6). This is as long as a job's hold allows.
 */
const SEND_MS = 4 * MINUTE_MS;
/** More than the other mail queues use at once, so that a sign-in code never waits behind them. */
const CONNECTIONS = 20;

export const smtpOptions = (url: string) => ({
  ...parseSmtpUrl(url),
  requireTLS: true,
  tls: VERIFIED_TLS,
  connectionTimeout: PATIENCE_MS,
  greetingTimeout: PATIENCE_MS,
  socketTimeout: PATIENCE_MS,
});

export const smtpFault = ({ host, port }: { host: string; port: number }, cause: unknown): Error =>
  hopFault(`The mail server at ${host}:${port} (SMTP_URL)`, cause, [
    [
      /(connection with|support required) STARTTLS/,
      'offers no STARTTLS, so it was sent nothing. Turn that on, or use smtps:// and its TLS port.',
    ],
    [/wrong version number/, 'does not open with TLS on this port. Use smtp:// for STARTTLS.'],
    // The server's own words are left out: they may quote the login.
    [/^EAUTH/, 'refused the login. Check the user and password.'],
  ]);

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const options = smtpOptions(settings.SMTP_URL);
  const transport = createTransport({
    ...options,
    socketTimeout: SEND_MS,
    pool: true,
    idleTimeout: PATIENCE_MS,
    maxConnections: CONNECTIONS,
    maxRequeues: 1,
  });
  return {
    async send({ unsubscribeUrl, ...mail }) {
      const headers = {
        'Auto-Submitted': 'auto-generated',
        ...(unsubscribeUrl && {
          'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }),
      };
      // Or a mail program would decode a typed "=?…?=".
      const subject = mail.subject.includes('=?')
        ? encodeWord(mail.subject, 'B', 52)
        : mail.subject;
      const signal = AbortSignal.timeout(SEND_MS);
      try {
        await transport.sendMail({ ...mail, subject, from: settings.MAIL_FROM, headers, signal });
      } catch (cause) {
        const fault = smtpFault(options, cause);
        const refused = whatIsRefused(cause as NodemailerError);
        throw refused ? new MailRefusal(refused, fault) : fault;
      }
    },
    close() {
      transport.close({ force: true });
    },
  };
}
