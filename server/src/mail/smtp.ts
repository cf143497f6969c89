import { millisecondsInMinute } from 'date-fns/constants';
import { createTransport, type NodemailerError } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { Settings } from '../settings';
import { ConnectionLimit } from './connection-limit';
import { MailRefusal, type Mailer } from './delivery';
import { PATIENCE_MS, smtpFault, smtpOptions } from './smtp-hop';
import { whatIsRefused } from './smtp-refusal';

/**
 * A server that is slow to acknowledge has usually taken the mail, so hanging up would double it
 * (RFC 5321, 4.5.3.2.6). This is as long as a job's hold allows.
 */
const SEND_MS = 4 * millisecondsInMinute;
/** More than the other mail queues use at once, so that a sign-in code never waits behind them. */
const CONNECTIONS = 40;

export type SmtpSettings = Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>;

export function createSmtpMailer(settings: SmtpSettings): Mailer {
  const options = smtpOptions(settings.SMTP_URL);
  const transport = createTransport({
    ...options,
    socketTimeout: SEND_MS,
    pool: true,
    idleTimeout: PATIENCE_MS,
    maxConnections: CONNECTIONS,
    maxRequeues: 1,
  });
  const limit = new ConnectionLimit();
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
      // Not `AbortSignal.timeout`, whose timer would stay for minutes after each mail.
      const patience = new AbortController();
      const { signal } = patience;
      const timer = setTimeout(() => {
        patience.abort(new Error('It did not take the mail in time'));
      }, SEND_MS);
      try {
        await limit.run(() =>
          transport.sendMail({ from: settings.MAIL_FROM, ...mail, subject, headers, signal }),
        );
      } catch (cause) {
        const fault = smtpFault(options, cause);
        const refused = whatIsRefused(cause as NodemailerError);
        throw refused ? new MailRefusal(refused, fault) : fault;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
