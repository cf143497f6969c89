import {
  addedRepairSchema,
  deviceHistorySchema,
  pageOf,
  shareSchema,
  type AddedRepairChange,
  type NewAddedRepair,
  type NewShare,
} from '@mendlane/domain';
import * as z from 'zod';
import { request, requestAll } from './client';
import { DEVICES_KEY, deviceUrl } from './devices';

// Under the devices' key, so that whatever changes a device has these asked for again.
export const ADDED_REPAIRS_KEY = [...DEVICES_KEY, 'added-repairs'];
export const historyKey = (deviceId: string) => [...DEVICES_KEY, deviceId, 'history'];
export const sharesKey = (deviceId: string) => [...DEVICES_KEY, deviceId, 'shares'];

const sharesSchema = z.object({ items: z.array(shareSchema) });
const addedPageSchema = pageOf(addedRepairSchema);

const sharesUrl = (deviceId: string) => `${deviceUrl(deviceId)}/shares`;
const addedUrl = (id: string) => `/added-repairs/${id}`;

export const fetchHistory = (deviceId: string) =>
  request(deviceHistorySchema, { url: `${deviceUrl(deviceId)}/history` });

export const fetchShares = async (deviceId: string) =>
  (await request(sharesSchema, { url: sharesUrl(deviceId) })).items;

export const createShare = (deviceId: string, data: NewShare) =>
  request(shareSchema, { method: 'POST', url: sharesUrl(deviceId), data, repeatable: true });

export const revokeShare = (deviceId: string, id: string) =>
  request(z.unknown(), { method: 'DELETE', url: `${sharesUrl(deviceId)}/${id}`, repeatable: true });

export const fetchAddedRepairs = () => requestAll(addedPageSchema, { url: '/added-repairs' });

export const addRepair = (id: string, data: NewAddedRepair) =>
  request(addedRepairSchema, { method: 'PUT', url: addedUrl(id), data, repeatable: true });

export const changeAddedRepair = (id: string, data: AddedRepairChange) =>
  request(addedRepairSchema, { method: 'PATCH', url: addedUrl(id), data, repeatable: true });

export const removeAddedRepair = (id: string) =>
  request(z.unknown(), { method: 'DELETE', url: addedUrl(id), repeatable: true });
