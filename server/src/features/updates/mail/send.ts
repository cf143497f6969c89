import { mailTableSource } from '../../../jobs/mail-table';
import type { Services } from '../../../services';
import { composeNotice } from './compose';
import type { Notice } from './queries';

/** For `jobs.wake`, after a commit that may have queued some. */
export const NOTICES = { queue: { name: 'notices' } };

export const noticeSource = (services: Services) =>
  mailTableSource<Notice>(services, {
    name: NOTICES.queue.name,
    table: 'notices',
    // Few, so that a backlog leaves most of the process and the pool to requests.
    jobsAtOnce: 4,
    compose: (notice) => composeNotice(services, notice),
  });
