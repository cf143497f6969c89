import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Credentials } from './certificates';
import { createInbox, findCode, type Inbox } from './inbox';

export interface CaughtMail {
  /** The envelope's recipient. */
  to: string;
  subject: string;
  text: string;
  code: string | null;
  parsed: ParsedMail;
}

export interface MailCatcher extends Inbox<CaughtMail> {
  /** The value for SMTP_URL. */
  url: string;
  port: number;
  /** From now on, answers the matching mails with an error. */
  refuse: (matches: (mail: CaughtMail) => boolean) => void;
  stop: () => Promise<void>;
}

interface CatcherOptions {
  credentials: Credentials;
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}

/** An SMTP server on the loopback address that takes mail only after STARTTLS, and sends none on. */
export async function startMailCatcher(options: CatcherOptions): Promise<MailCatcher> {
  const inbox = createInbox<CaughtMail>();
  let isRefused: ((mail: CaughtMail) => boolean) | undefined;

  function keep(to: string, parsed: ParsedMail) {
    const { subject = '', text = '' } = parsed;
    const mail = { to, subject, text, code: findCode(subject), parsed };
    if (isRefused?.(mail)) throw new Error('Try again later');
    inbox.deliver(mail);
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
      simpleParser(stream)
        .then((parsed) => {
          for (const { address } of session.envelope.rcptTo) keep(address, parsed);
          done();
        })
        .catch(done);
    },
  });
  // A client that hangs up or rejects the certificate reports that itself.
  smtp.on('error', () => undefined);
  await once(smtp.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  return {
    ...inbox,
    url: `smtp://127.0.0.1:${port}`,
    port,
    refuse(matches) {
      isRefused = matches;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
