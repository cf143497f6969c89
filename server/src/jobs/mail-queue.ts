import { MINUTE_MS } from '@mendlane/domain';
import type { Job, JobData } from '../db/tables/jobs';
import { MailRefusal, type Mail } from '../mail/delivery';
import type { Services } from '../services';
import type { Queue } from './queue';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 30 * MINUTE_MS;
/** Enough for three days. */
const TRIES = 155;

export function sendForJob({ mailer, settings }: Services, job: Job, mail: Mail): Promise<void> {
  const { hostname } = new URL(settings.PUBLIC_URL);
  return mailer.send({ ...mail, messageId: `<${job.id}@${hostname}>` });
}

/** Logs a refusal, and says whether another try is pointless. */
export function isUndeliverable({ log }: Services, { id, queue }: Job, error: unknown): boolean {
  if (!(error instanceof MailRefusal)) return false;
  if (error.of === 'sender')
    log.error({ err: error, queue }, 'mail server refuses our login or sender');
  else log.warn({ err: error, queue, job: id }, 'e-mail refused and given up');
  return error.of === 'mail';
}

/** It doubles, but not for the early tries that later mails of the same series bring on. */
function waitAfter({ tries, firstDueAt }: Job, now: Date) {
  const waited = Math.max(0, now.getTime() - firstDueAt.getTime());
  return Math.min(FIRST_WAIT_MS * 2 ** (tries - 1), FIRST_WAIT_MS + waited, LONGEST_WAIT_MS);
}

/** `compose` looks at how things stand now. It gives a mail, a time to ask again, or nothing. */
export const mailQueue = <Data extends JobData>(
  worker: Pick<Queue, 'name' | 'jobsAtOnce'>,
  compose: (
    services: Services,
    data: Data,
    tries: number,
  ) => Promise<Mail | Date | null | undefined>,
): Queue<Data> => ({
  ...worker,
  async run(services, job) {
    const mail = await compose(services, job.data, job.tries);
    if (mail instanceof Date) return mail;
    if (mail) await sendForJob(services, job, mail);
    return null;
  },
  onFailure(services, job, error) {
    const { id, tries } = job;
    if (isUndeliverable(services, job, error)) return null;
    // Until the operator has mended the settings, no mail has had its chance.
    const keep = tries < TRIES || error instanceof MailRefusal;
    if (keep) return waitAfter(job, services.clock());
    services.log.error({ job: id }, 'e-mail given up');
    return null;
  },
});
