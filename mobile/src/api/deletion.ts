import { deletionSchema } from '@mendlane/domain';
import { request } from './client';

const url = '/me/deletion';

export const previewDeletion = () => request(deletionSchema, { url });

export const requestDeletion = () => request(deletionSchema, { method: 'POST', url });
