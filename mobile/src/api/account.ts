import {
  deletionSchema,
  sessionListSchema,
  signedInSchema,
  userSchema,
  type CodeCheck,
  type CodeRequest,
  type EmailChange,
  type UserChange,
} from '@mendlane/domain';
import * as z from 'zod';
import { isBorrowed } from '@/platform/borrowedTab';
import { phoneName } from '@/platform/phoneName';
import { request, removeIfPresent } from './client';

export const requestCode = (data: CodeRequest) =>
  request(z.unknown(), { method: 'POST', url: '/auth/code', data });

export const verifyCode = (data: CodeCheck) =>
  request(signedInSchema, {
    method: 'POST',
    url: '/auth/verify',
    data: { ...data, deviceName: phoneName(), borrowed: isBorrowed() },
  });

export const revokeSession = (tokenHash: string) =>
  request(z.unknown(), {
    method: 'POST',
    url: '/auth/revoke',
    data: { tokenHash },
    anonymous: true,
  });

export const requestEmailCode = (data: CodeRequest) =>
  request(z.unknown(), { method: 'POST', url: '/me/email/code', data });

export const changeEmail = (data: EmailChange) =>
  request(userSchema, { method: 'POST', url: '/me/email', data });

export const fetchUser = () => request(userSchema, { url: '/me' });

export const changeUser = (data: UserChange) =>
  request(userSchema, { method: 'PATCH', url: '/me', data });

export const fetchSessions = async () =>
  (await request(sessionListSchema, { url: '/me/sessions' })).items;

export const endSession = (id: string) => removeIfPresent('DELETE', `/me/sessions/${id}`);

export const endOtherSessions = () =>
  request(z.unknown(), { method: 'DELETE', url: '/me/sessions', repeatable: true });

export const previewDeletion = () => request(deletionSchema, { url: '/me/deletion' });

export const requestDeletion = (version: string) =>
  request(deletionSchema, { method: 'POST', url: '/me/deletion', params: { version } });
