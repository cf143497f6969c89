import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../../../settings';

const tokenOf = (secret: string, userId: string) =>
  `${userId}.${createHmac('sha256', secret).update(`unsubscribe ${userId}`).digest('base64url')}`;

/** It can turn one person's e-mail updates off, and do nothing else. */
export const unsubscribeUrl = (
  { PUBLIC_URL, AUTH_SECRET }: Pick<Settings, 'PUBLIC_URL' | 'AUTH_SECRET'>,
  userId: string,
): string => new URL(`/unsubscribe/${tokenOf(AUTH_SECRET, userId)}`, PUBLIC_URL).href;

/** Whose link this is, if it is one of ours. */
export function userOfToken(secret: string, token: string): string | null {
  const [userId = ''] = token.split('.');
  const [given, right] = [Buffer.from(token), Buffer.from(tokenOf(secret, userId))];
  return given.length === right.length && timingSafeEqual(given, right) ? userId : null;
}
