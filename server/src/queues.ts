import { MINUTE_MS } from '@mendlane/domain';
import { addHours } from 'date-fns/addHours';
import { sweepRateCounts } from './db/rate-counter';
import { transact } from './db/transact';
import { sweepEndedSessions } from './features/account/auth/ended-sessions';
import { codeQueue, sweepCodes } from './features/account/auth/send-code';
import { deletionMailQueue } from './features/account/deletion/send-mail';
import { emailNoticeQueue } from './features/account/email/notice';
import { erasureQueue } from './features/account/erasure/queue';
import { suspensionMailQueue } from './features/account/suspension-mail';
import { sweepUnlistedModels } from './features/discovery/needs/queries';
import { reviewMailQueue } from './features/discovery/reviews/mail';
import { reindexListedRecords } from './features/records/reindex';
import { warrantyMailQueue } from './features/records/warranty-mail';
import { queueWarrantyReminders } from './features/records/warranty-reminders';
import { sweepShares } from './features/records/history/shares';
import { sweepLoosePhotos } from './features/repairs/photos/sweep';
import { approvalMailQueue } from './features/shop/approval/send';
import { renewTimetables } from './features/shop/listing/renew';
import { sweepInvites, teamMailQueue } from './features/team/send-mail';
import { pruneFeeds } from './features/updates/feed/prune';
import { updateMailQueue } from './features/updates/mail/queue';
import { sweepFailedJobs } from './jobs/failed';
import { addJob, type Queue } from './jobs/queue';
import type { Services } from './services';

/** Each runs as a server starts, and then every hour, unless it returns another time. */
const UPKEEP: Record<string, (services: Services) => Promise<unknown>> = {
  codes: sweepCodes,
  'ended-sessions': sweepEndedSessions,
  'failed-jobs': sweepFailedJobs,
  feeds: pruneFeeds,
  invites: sweepInvites,
  models: sweepUnlistedModels,
  photos: sweepLoosePhotos,
  'rate-counts': ({ db, clock }) => sweepRateCounts(db, clock()),
  'record-index': reindexListedRecords,
  shares: sweepShares,
  timetables: renewTimetables,
  warranties: queueWarrantyReminders,
};

const upkeepQueue: Queue<{ kind: string }> = {
  name: 'upkeep',
  jobsAtOnce: 2,
  async run(services, { data }) {
    const inAnHour = addHours(services.clock(), 1);
    const next = await UPKEEP[data.kind]?.(services);
    return next instanceof Date ? next : inAnHour;
  },
  onFailure: () => MINUTE_MS,
};

export const queueUpkeep = (services: Services): Promise<void> =>
  transact(services, async (trx) => {
    for (const kind in UPKEEP) await addJob(trx, upkeepQueue, { kind }, services.clock());
  });

export const QUEUES: Queue[] = [
  codeQueue,
  updateMailQueue,
  reviewMailQueue,
  warrantyMailQueue,
  approvalMailQueue,
  teamMailQueue,
  deletionMailQueue,
  suspensionMailQueue,
  emailNoticeQueue,
  erasureQueue,
  upkeepQueue,
];
