import { deviceSchema, LIMITS, pageOf, type Device, type TypedDevice } from '@mendlane/domain';
import * as z from 'zod';
import { request } from './client';

export const DEVICES_KEY = ['devices'];

const devicePageSchema = pageOf(deviceSchema);

const deviceUrl = (id: string) => `/devices/${encodeURIComponent(id)}`;

export async function fetchDevices(cursor?: string): Promise<Device[]> {
  const params = { cursor, limit: LIMITS.pageSize };
  const { items, next } = await request(devicePageSchema, { url: '/devices', params });
  return next ? [...items, ...(await fetchDevices(next))] : items;
}

export const saveDevice = ({ id, ...data }: TypedDevice) =>
  request(deviceSchema, { method: 'PUT', url: deviceUrl(id), data, repeatable: true });

export const removeDevice = (id: string) =>
  request(z.unknown(), { method: 'DELETE', url: deviceUrl(id), repeatable: true });
