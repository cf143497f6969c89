import {
  sessionListSchema,
  signedInSchema,
  userSchema,
  type CodeCheck,
  type CodeRequest,
  type UserChange,
} from '@mendlane/domain';
import * as z from 'zod';
import { phoneName } from '@/platform/phoneName';
import { isRefusal } from './ApiError';
import { request } from './client';

export const requestCode = (data: CodeRequest) =>
  request(z.unknown(), { method: 'POST', url: '/auth/code', data });

export const verifyCode = (data: CodeCheck) =>
  request(signedInSchema, {
    method: 'POST',
    url: '/auth/verify',
    data: { ...data, deviceName: phoneName() },
  });

export const revokeToken = () =>
  request(z.unknown(), { method: 'POST', url: '/auth/sign-out', repeatable: true });

export const fetchUser = () => request(userSchema, { url: '/me' });

export const changeUser = (data: UserChange) =>
  request(userSchema, { method: 'PATCH', url: '/me', data });

export const fetchSessions = async () =>
  (await request(sessionListSchema, { url: '/me/sessions' })).items;

export async function endSession(id: string): Promise<void> {
  try {
    await request(z.unknown(), { method: 'DELETE', url: `/me/sessions/${id}`, repeatable: true });
  } catch (error) {
    // One that has ended already is what was wanted.
    if (!isRefusal(error, 'not_found')) throw error;
  }
}

export const endOtherSessions = () =>
  request(z.unknown(), { method: 'DELETE', url: '/me/sessions', repeatable: true });
