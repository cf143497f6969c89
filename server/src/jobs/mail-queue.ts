import { MINUTE_MS } from '@mendlane/domain';
import type { Job, JobData } from '../db/tables/jobs';
import type { Mail } from '../mail/delivery';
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

/** `compose` looks at how things stand now. It gives a mail, a time to ask again, or nothing. */
export const mailQueue = <Data extends JobData>(
  worker: Pick<Queue, 'name' | 'jobsAtOnce'>,
  compose: (services: Services, data: Data) => Promise<Mail | Date | null | undefined>,
): Queue<Data> => ({
  ...worker,
  async run(services, job) {
    const mail = await compose(services, job.data);
    if (mail instanceof Date) return mail;
    if (mail) await sendForJob(services, job, mail);
    return null;
  },
  onFailure({ log }, { id, tries }) {
    if (tries < TRIES) return Math.min(FIRST_WAIT_MS * 2 ** (tries - 1), LONGEST_WAIT_MS);
    log.error({ job: id }, 'e-mail given up');
    return null;
  },
});
