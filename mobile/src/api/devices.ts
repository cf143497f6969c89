import { deviceSchema, LIMITS, pageOf } from '@mendlane/domain';
import { request } from './client';

const devicePageSchema = pageOf(deviceSchema);

export const fetchDevices = () =>
  request(devicePageSchema, { url: '/devices', params: { limit: LIMITS.pageSize } });
