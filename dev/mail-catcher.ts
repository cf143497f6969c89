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

/** Each runs before that step is answered. It may wait, or throw an error with a `responseCode`. */
interface Steps {
  sender?: () => unknown;
  recipient?: (address: string) => unknown;
  /** The mail is already in the inbox. */
  acknowledgement?: (mail: CaughtMail) => unknown;
}

export interface MailCatcher extends Inbox<CaughtMail> {
  /** The value for SMTP_URL. */
  url: string;
  port: number;
  /** From now on, answers the matching mails with an error. */
  refuse: (matches: (mail: CaughtMail) => boolean) => void;
  /** Replaces the steps given before. */
  intercept: (steps: Steps) => void;
  stop: () => Promise<void>;
}

interface CatcherOptions {
  credentials: Credentials;
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}

function answerAfter(step: () => unknown, done: (error?: Error) => void) {
  Promise.resolve()
    .then(step)
    .then(() => {
      done();
    }, done);
}

/** An SMTP server on the loopback address that takes mail only after STARTTLS, and sends none on. */
export async function startMailCatcher(options: CatcherOptions): Promise<MailCatcher> {
  const inbox = createInbox<CaughtMail>();
  let isRefused: ((mail: CaughtMail) => boolean) | undefined;
  let steps: Steps = {};

  async function keep(to: string, parsed: ParsedMail) {
    const { subject = '', text = '' } = parsed;
    const mail = { to, subject, text, code: findCode(subject), parsed };
    if (isRefused?.(mail)) throw new Error('Try again later');
    inbox.deliver(mail);
    options.onMail?.(mail);
    await steps.acknowledgement?.(mail);
  }

  const smtp = new SMTPServer({
    ...options.credentials,
    minVersion: 'TLSv1.2',
    disabledCommands: ['AUTH'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onMailFrom(_address, session, done) {
      if (session.secure) answerAfter(() => steps.sender?.(), done);
      else done(new Error('Issue STARTTLS first'));
    },
    onRcptTo({ address }, _session, done) {
      answerAfter(() => steps.recipient?.(address), done);
    },
    onData(stream, session, done) {
      answerAfter(async () => {
        const parsed = await simpleParser(stream, { skipTextToHtml: true });
        for (const { address } of session.envelope.rcptTo) await keep(address, parsed);
      }, done);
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
    intercept(next) {
      steps = next;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
