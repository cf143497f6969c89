import { retryAt } from '../../jobs/mail-retry';
import type { JobSource } from '../../jobs/worker';
import type { Services } from '../../services';
import { composeNotice } from './compose';
import { deleteNotice, postponeNotice, takeNotice, type Notice } from './queries';

/** For `jobs.wake`, after a commit that may have queued some. */
export const NOTICES = { queue: { name: 'notices' } };

/** These have a table of their own, since pg-boss times its jobs by the database's clock. */
export function noticeSource(services: Services): JobSource<Notice> {
  const { db, clock, mailer, log } = services;
  return {
    name: NOTICES.queue.name,
    // Few, so that a backlog leaves most of the process and the pool to requests.
    jobsAtOnce: 4,
    take: async () => (await takeNotice(db, { now: clock() }))[0],
    async run(notice) {
      const mail = await composeNotice(services, notice);
      if (mail) await mailer.send(mail);
    },
    complete: (notice) => deleteNotice(db, notice),
    fail({ id, tries }) {
      const dueAt = retryAt(tries, clock());
      if (!dueAt) {
        log.error({ job: id }, 'e-mail given up');
        return deleteNotice(db, { id });
      }
      return postponeNotice(db, { id, dueAt });
    },
  };
}
