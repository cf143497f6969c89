import { repairSchema, type NewEstimate, type ReadyBy, type Reschedule } from '@mendlane/domain';
import { request } from './client';
import { repairUrl } from './repairs';

export interface PlanChanges {
  reschedule: Reschedule;
  estimate: NewEstimate;
  'ready-by': ReadyBy;
}

export const changePlan = <Plan extends keyof PlanChanges>(
  id: string,
  plan: Plan,
  data: PlanChanges[Plan],
) => request(repairSchema, { method: 'POST', url: `${repairUrl(id)}/${plan}`, data });
