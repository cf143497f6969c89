import { repairSchema, type NewStaffNote } from '@mendlane/domain';
import { request } from './client';
import { repairUrl } from './repairs';

export const addStaffNote = (id: string, data: NewStaffNote) =>
  request(repairSchema, { method: 'POST', url: `${repairUrl(id)}/notes`, data, repeatable: true });
