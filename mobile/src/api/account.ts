import {
  signedInSchema,
  userSchema,
  type CodeCheck,
  type CodeRequest,
  type UserChange,
} from '@mendlane/domain';
import * as z from 'zod';
import { request } from './client';

// Someone who is leaving should not wait on a bad connection.
const SIGN_OUT_TIMEOUT_MS = 3000;

export const requestCode = (data: CodeRequest) =>
  request(z.unknown(), { method: 'POST', url: '/auth/code', data });

export const verifyCode = (data: CodeCheck) =>
  request(signedInSchema, { method: 'POST', url: '/auth/verify', data });

export const revokeToken = () =>
  request(z.unknown(), { method: 'POST', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS });

export const fetchUser = () => request(userSchema, { url: '/me' });

export const changeUser = (data: UserChange) =>
  request(userSchema, { method: 'PATCH', url: '/me', data });
