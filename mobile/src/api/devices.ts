import { deviceSchema, pageOf, type DeviceChange, type TypedDevice } from '@mendlane/domain';
import * as z from 'zod';
import { request, requestAll } from './client';

export const DEVICES_KEY = ['devices'];

const devicePageSchema = pageOf(deviceSchema);

export const deviceUrl = (id: string) => `/devices/${encodeURIComponent(id)}`;

export const fetchDevices = () => requestAll(devicePageSchema, { url: '/devices' });

export const saveDevice = ({ id, ...data }: TypedDevice) =>
  request(deviceSchema, { method: 'PUT', url: deviceUrl(id), data, repeatable: true });

export const changeDevice = (id: string, data: DeviceChange) =>
  request(deviceSchema, { method: 'PATCH', url: deviceUrl(id), data, repeatable: true });

export const mergeDevices = (id: string) =>
  request(deviceSchema, { method: 'POST', url: `${deviceUrl(id)}/merge`, repeatable: true });

export const removeDevice = (id: string) =>
  request(z.unknown(), { method: 'DELETE', url: deviceUrl(id), repeatable: true });
