import { repairSchema, type EstimateAnswer } from '@mendlane/domain';
import { request } from './client';
import { repairUrl } from './repairs';

export const answerEstimate = (id: string, data: EstimateAnswer) =>
  request(repairSchema, { method: 'POST', url: `${repairUrl(id)}/estimate/answer`, data });
