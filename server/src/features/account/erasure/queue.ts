import { MINUTE_MS } from '@mendlane/domain';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { sql } from 'kysely';
import type { Queue } from '../../../jobs/queue';
import { erase } from './erase';

/** Filled by the trigger on `deletion_requests`. */
export const erasureQueue: Queue<{ requestId: string }> = {
  name: 'erasure',
  jobsAtOnce: 2,
  async run(services, { data }) {
    const now = services.clock();
    const request = await services.db
      .selectFrom('deletionRequests as request')
      .selectAll()
      .select(sql<Date>`erasure_due_at(request)`.as('dueAt'))
      .where('id', '=', data.requestId)
      .executeTakeFirst();
    if (request?.state !== 'pending') return null;
    // It waits for a device, which may be collected before the last day.
    if (request.dueAt > now) return min([request.dueAt, addHours(now, 1)]);
    return (await erase(services, request)) ? null : services.clock();
  },
  onFailure({ log }, { id, tries }) {
    log.error({ job: id, tries }, 'erasure failed');
    return 15 * MINUTE_MS;
  },
};
