export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The same on every try, so that a mailbox can tell a repeat. */
  messageId?: string;
  /** An iCalendar file that adds, changes or cancels an entry (RFC 6047). */
  icalEvent?: { filename: string; method: string; content: string };
  /** Where one POST stops mails like this (RFC 8058). */
  unsubscribeUrl?: string;
}

/** The next server's lasting no: to this one mail, or to us, and so to any mail. */
export class MailRefusal extends Error {
  constructor(
    readonly of: 'mail' | 'sender',
    { message, cause }: Error,
  ) {
    super(message, { cause });
  }
}

/** `send` settles once the next server has taken the mail, and rejects if it has not. */
export interface Mailer {
  send: (mail: Mail) => Promise<void>;
  /** Lets go of its connections. A mail that is still under way fails. */
  close?: () => Promise<void>;
}

/** The same promise for a text message to an E.164 number. No vendor is wired in. */
export interface SmsSender {
  send: (sms: { to: string; text: string }) => Promise<void>;
}
