import { hopFault } from '../hops/faults';
import { VERIFIED_TLS } from '../tls';
import { parseSmtpUrl } from './url';

export const PATIENCE_MS = 15_000;

export const smtpOptions = (url: string) => ({
  ...parseSmtpUrl(url),
  requireTLS: true,
  tls: VERIFIED_TLS,
  connectionTimeout: PATIENCE_MS,
  greetingTimeout: PATIENCE_MS,
  socketTimeout: PATIENCE_MS,
});

export const smtpFault = ({ host, port }: { host: string; port: number }, cause: unknown): Error =>
  hopFault(`The mail server at ${host}:${port} (SMTP_URL)`, cause, [
    [
      /(connection with|support required) STARTTLS/,
      'offers no STARTTLS, so it was sent nothing. Turn that on, or use smtps:// and its TLS port.',
    ],
    [/wrong version number/, 'does not open with TLS on this port. Use smtp:// for STARTTLS.'],
    // The server's own words are left out: they may quote the login.
    [/^EAUTH/, 'refused the login. Check the user and password.'],
  ]);
