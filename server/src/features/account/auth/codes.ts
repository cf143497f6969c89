import { createHmac } from 'node:crypto';
import { SIGN_IN, type CodeRequest } from '@mendlane/domain';
import { subMinutes } from 'date-fns/subMinutes';

/** The same for every try at mailing it, so a second copy cannot void the first. */
export function codeOf(secret: string, requestId: string): string {
  const number = createHmac('sha256', secret).update(`code ${requestId}`).digest().readUIntBE(0, 6);
  return String(number % 10 ** SIGN_IN.codeDigits).padStart(SIGN_IN.codeDigits, '0');
}

/** Keyed, because a million codes are quickly tried against a plain hash. */
export const hashCode = (secret: string, requestId: string, code: string): Buffer =>
  createHmac('sha256', secret).update(`${requestId} ${code}`).digest();

/** Only a code asked for after this is still good. */
export const codeCutoff = (now: Date): Date => subMinutes(now, SIGN_IN.codeMinutes);

export interface Asker extends CodeRequest {
  /** The network that the call came from. */
  client: string;
  /** The account that wants this address as its new one. */
  forUserId?: string;
}

/** A code belongs to whoever asked for it, so nobody else can replace it or use up its tries. */
export const hashAsker = (secret: string, { email, attemptId, client, forUserId }: Asker): Buffer =>
  createHmac('sha256', secret)
    .update([email, attemptId ?? client, forUserId].filter(Boolean).join(' '))
    .digest();
