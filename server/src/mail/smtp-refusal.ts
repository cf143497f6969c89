import type { NodemailerError } from 'nodemailer';
import type { MailRefusal } from './delivery';

/**
 * Many servers, Postfix among them, hold back their verdict on the sender until a recipient is named.
 * These are replies on logging in (RFC 4954), and the statuses for a bad sender address and a used-up
 * quota (RFC 3463).
 */
const ABOUT_SENDER = /^(53\d|5\d\d[ -]5\.(1\.[78]|4\.5))\b/;
/** How Postfix refuses to relay. A blocked recipient or a filtered message has the same status. */
const NO_RELAYING = /^55[34][ -]5\.7\./;

/** What a reply refuses for good, if anything. */
export function whatIsRefused(error: NodemailerError): MailRefusal['of'] | null {
  const { permanent, command, response = '' } = error;
  if (!permanent) return null;
  const aboutMail = command === 'DATA' || (command === 'RCPT TO' && !NO_RELAYING.test(response));
  return aboutMail && !ABOUT_SENDER.test(response) ? 'mail' : 'sender';
}
