import {
  feedSchema,
  LIMITS,
  repairSchema,
  type Assignment,
  type Booking,
  type EstimateAnswer,
  type IntakeCorrection,
  type Move,
  type NewAddendum,
  type NewEstimate,
  type NewPayment,
  type NewStaffNote,
  type PartsWait,
  type ReachPhone,
  type ReadMark,
  type ReadMarks,
  type ReadyBy,
  type Reschedule,
  type WorkCorrection,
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

type Sending = Pick<Parameters<typeof request>[1], 'method' | 'repeatable'>;

/** Its answer is the repair as it then stands. */
type Change<Body> = (id: string, data: Body) => ReturnType<typeof fetchRepair>;

const change =
  <Body>(path: string, { repeatable = false, method = 'POST' }: Sending = {}): Change<Body> =>
  (id, data) =>
    request(repairSchema, { method, url: `${repairUrl(id)}/${path}`, data, repeatable });

export const moveRepair = change<Move>('status');
export const answerEstimate = change<EstimateAnswer>('estimate/answer');
export const withdrawDecision = change<EstimateAnswer>('estimate/answer/withdraw');
export const assignRepair = change<Assignment>('assignee', { method: 'PUT', repeatable: true });
export const setReachPhone = change<ReachPhone>('reach-phone', { repeatable: true });
export const addStaffNote = change<NewStaffNote>('notes', { repeatable: true });
export const addAddendum = change<NewAddendum>('addenda', { repeatable: true });

export const correctIntake = change<IntakeCorrection>('intake', {
  method: 'PATCH',
  repeatable: true,
});
export const correctWork = change<WorkCorrection>('work', { method: 'PATCH', repeatable: true });
export const notePayment = change<NewPayment>('payments', { repeatable: true });
export const removePayment = (id: string, paymentId: string) =>
  change(`payments/${paymentId}`, { method: 'DELETE', repeatable: true })(id, undefined);

export interface PlanChanges {
  reschedule: Reschedule;
  estimate: NewEstimate;
  'ready-by': ReadyBy;
  parts: PartsWait;
}

export const changePlan = <Plan extends keyof PlanChanges>(plan: Plan) =>
  change<PlanChanges[Plan]>(plan);

export const markRead = (id: string, data: ReadMark) =>
  request(z.unknown(), { method: 'POST', url: `${repairUrl(id)}/read`, data, repeatable: true });

export async function markManyRead(marks: ReadMarks): Promise<void> {
  for (let from = 0; from < marks.length; from += LIMITS.readMarks) {
    const data = { marks: marks.slice(from, from + LIMITS.readMarks) };
    await request(z.unknown(), { method: 'POST', url: '/repairs/read', data, repeatable: true });
  }
}

export const findScannedRepair = (code: string) =>
  request(repairSchema, { method: 'POST', url: '/repairs/scan', data: { code }, repeatable: true });
