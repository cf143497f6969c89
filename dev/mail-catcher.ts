import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SIGN_IN } from '@mendlane/domain';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Credentials } from './certificates';

export interface CaughtMail {
  /** The envelope's recipient. */
  to: string;
  subject: string;
  text: string;
  /** The sign-in code, if the mail carries one. */
  code: string | null;
  parsed: ParsedMail;
}

export interface MailCatcher {
  /** The value for SMTP_URL. */
  url: string;
  port: number;
  /** Everything caught so far, oldest first. */
  mails: CaughtMail[];
  /** The oldest mail to an address that no earlier call took, waiting for one if need be. */
  next: (to: string, wanted?: (mail: CaughtMail) => boolean) => Promise<CaughtMail>;
  nextCode: (to: string) => Promise<string>;
  stop: () => Promise<void>;
}

interface CatcherOptions {
  credentials: Credentials;
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}

const CODE = new RegExp(`(?<![\\w-])\\d{${SIGN_IN.codeDigits}}(?![\\w-])`);
const PATIENCE_MS = 30_000;

function toCaughtMail(to: string, parsed: ParsedMail): CaughtMail {
  const { subject = '', text = '' } = parsed;
  return { to, subject, text, code: CODE.exec(`${subject}\n${text}`)?.[0] ?? null, parsed };
}

/** An SMTP server on the loopback address that takes mail only after STARTTLS, and sends none on. */
export async function startMailCatcher(options: CatcherOptions): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const untaken = new Set<CaughtMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  function keep(mail: CaughtMail) {
    mails.push(mail);
    untaken.add(mail);
    arrivals.emit('mail');
    options.onMail?.(mail);
  }

  const smtp = new SMTPServer({
    ...options.credentials,
    minVersion: 'TLSv1.2',
    disabledCommands: ['AUTH'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onMailFrom(_address, session, done) {
      done(session.secure ? null : new Error('Issue STARTTLS first'));
    },
    onData(stream, session, done) {
      simpleParser(stream).then((parsed) => {
        for (const { address } of session.envelope.rcptTo) keep(toCaughtMail(address, parsed));
        done();
      }, done);
    },
  });
  // A client that hangs up or rejects the certificate reports that itself.
  smtp.on('error', () => undefined);
  await once(smtp.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  const next: MailCatcher['next'] = async (to, wanted = () => true) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const mail = [...untaken].find((each) => each.to === to && wanted(each));
      if (mail && untaken.delete(mail)) return mail;
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`The mail awaited for ${to} never came.`);
      });
    }
  };

  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    mails,
    next,
    nextCode: async (to) => String((await next(to, ({ code }) => code !== null)).code),
    stop: () =>
      new Promise((resolve) => {
        smtp.close(resolve);
      }),
  };
}
