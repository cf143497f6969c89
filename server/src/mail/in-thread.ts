import type { Services } from '../services';
import { createThreads } from '../thread-pool';
import { MailRefusal, type Mail, type Mailer } from './delivery';
import type { SmtpSettings } from './smtp';

export interface MailTask {
  settings: SmtpSettings;
  mail: Mail;
}

/** An error leaves its thread without its class or its cause's code, so those go beside it. */
export interface MailFailure {
  error: Error;
  code?: string;
  refused: MailRefusal['of'] | false;
}

/** More than all the queues send at once. */
const MAILS_AT_ONCE = 100;
/** Little of a mail outlives it, so more room for new objects would only take memory. */
const YOUNG_MEGABYTES = 3;

/**
 * Encoding and sending a mail costs about as much as the write that caused it, in some forty turns
 * of the event loop. Among a busy server's calls, it would fall behind them.
 */
export function openMailThread(
  services: Pick<Services, 'settings' | 'threadsDir' | 'log'>,
): Mailer {
  const { SMTP_URL, MAIL_FROM } = services.settings;
  const thread = createThreads<MailTask, MailFailure | null>(services, 'mail', {
    maxThreads: 1,
    concurrentTasksPerWorker: MAILS_AT_ONCE,
    // Or it would sleep between mails, and not hear the mail server hang up.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_MEGABYTES },
  });
  let closed = false;
  return {
    async send(mail) {
      if (closed) throw new Error('The server is stopping');
      const failure = await thread.run({ settings: { SMTP_URL, MAIL_FROM }, mail });
      if (!failure) return;
      const { error, code, refused } = failure;
      if (error.cause instanceof Error) Object.assign(error.cause, { code });
      throw refused ? new MailRefusal(refused, error) : error;
    },
    close() {
      closed = true;
      return thread.destroy();
    },
  };
}
