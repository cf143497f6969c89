import { pageOf, repairSchema, type NewAddendum } from '@mendlane/domain';
import type { RecordFilters } from '@/lib/records/recordFilters';
import { request } from './client';
import { repairUrl } from './repairs';

const recordPageSchema = pageOf(repairSchema);

export const fetchRecords = (
  { device, ...query }: RecordFilters & { cursor?: string },
  signal: AbortSignal,
) =>
  request(recordPageSchema, { url: '/records', params: { ...query, kind: device?.value }, signal });

export const addAddendum = (id: string, data: NewAddendum) =>
  request(repairSchema, {
    method: 'POST',
    url: `${repairUrl(id)}/addenda`,
    data,
    repeatable: true,
  });
