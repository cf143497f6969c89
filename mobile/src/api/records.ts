import { pageOf, repairSchema, shopContactSchema } from '@mendlane/domain';
import type { RecordFilters } from '@/lib/records/recordFilters';
import { request } from './client';

const recordPageSchema = pageOf(repairSchema);

export const fetchRecords = (
  { device, ...query }: RecordFilters & { cursor?: string },
  signal: AbortSignal,
) =>
  request(recordPageSchema, { url: '/records', params: { ...query, kind: device?.value }, signal });

export const fetchShopContact = (recordId: string) =>
  request(shopContactSchema, { url: `/repairs/${recordId}/shop-contact` });
