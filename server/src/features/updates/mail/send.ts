import { mailTableSource } from '../../../jobs/mail-table';
import type { Services } from '../../../services';
import { composeNotice } from './compose';
import type { Notice } from './queries';

export const noticeSource = (services: Services) =>
  mailTableSource<Notice>(services, {
    name: 'notices',
    table: 'notices',
    // Few, so that a backlog leaves most of the process and the pool to requests.
    jobsAtOnce: 4,
    compose: (notice) => composeNotice(services, notice),
  });
