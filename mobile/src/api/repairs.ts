import {
  feedSchema,
  LIMITS,
  repairSchema,
  type Booking,
  type Move,
  type ReadMark,
  type ReadMarks,
} from '@mendlane/domain';
import * as z from 'zod';
import { request, TIMEOUT_MS } from './client';

export const repairUrl = (id: string) => `/repairs/${encodeURIComponent(id)}`;

export const fetchFeed = (from: { since?: string; wait: number }, signal: AbortSignal) =>
  request(feedSchema, {
    url: '/repairs',
    params: { ...from, threads: true, limit: LIMITS.pageSize },
    timeout: from.wait * 1000 + TIMEOUT_MS,
    signal,
  });

export const fetchRepair = (id: string) => request(repairSchema, { url: repairUrl(id) });

export const bookRepair = (data: Booking, signal: AbortSignal) =>
  request(repairSchema, { method: 'POST', url: '/repairs', data, signal });

export const moveRepair = (id: string, data: Move) =>
  request(repairSchema, { method: 'POST', url: `${repairUrl(id)}/status`, data });

export const markRead = (id: string, data: ReadMark) =>
  request(z.unknown(), { method: 'POST', url: `${repairUrl(id)}/read`, data, repeatable: true });

export async function markManyRead(marks: ReadMarks): Promise<void> {
  for (let from = 0; from < marks.length; from += LIMITS.readMarks) {
    const data = { marks: marks.slice(from, from + LIMITS.readMarks) };
    await request(z.unknown(), { method: 'POST', url: '/repairs/read', data, repeatable: true });
  }
}
