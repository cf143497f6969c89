import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Services } from '../../../services';
import type { Settings } from '../../../settings';
import { findChangedAddress } from './queries';

const MARK_CHARS = 8;

const sign = (secret: string, text: string) =>
  createHmac('sha256', secret).update(`unsubscribe ${text}`).digest('base64url');

const markOf = (secret: string, email: string) => sign(secret, email).slice(0, MARK_CHARS);
const tokenOf = (secret: string, subject: string) => `${subject}.${sign(secret, subject)}`;

/** It can turn one person's e-mail updates off while they have that address, and do nothing else. */
export function unsubscribeUrl(
  { PUBLIC_URL, AUTH_SECRET }: Pick<Settings, 'PUBLIC_URL' | 'AUTH_SECRET'>,
  userId: string,
  email: string,
): string {
  const token = tokenOf(AUTH_SECRET, `${userId}.${markOf(AUTH_SECRET, email)}`);
  return new URL(`/unsubscribe/${token}`, PUBLIC_URL).href;
}

/** Whose link this is, if it is ours and still holds. One from 0.1.0 has no mark of its address. */
export async function userOfToken(
  { db, settings }: Services,
  token: string,
): Promise<string | null> {
  const secret = settings.AUTH_SECRET;
  const subject = token.split('.').slice(0, -1);
  const [given, right] = [Buffer.from(token), Buffer.from(tokenOf(secret, subject.join('.')))];
  if (given.length !== right.length || !timingSafeEqual(given, right)) return null;
  const [userId = '', mark] = subject;
  const changedTo = await findChangedAddress(db, userId);
  return changedTo && mark !== markOf(secret, changedTo) ? null : userId;
}
