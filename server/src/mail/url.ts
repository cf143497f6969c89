import { urlToHttpOptions } from 'node:url';
import { refuseOthers, splitUrl, UNREADABLE_URL } from '../hops/url-rules';

function parseAddress(address: string) {
  try {
    const url = new URL(address);
    const secure = url.protocol === 'smtps:';
    return {
      host: urlToHttpOptions(url).hostname ?? '',
      port: Number(url.port) || (secure ? 465 : 587),
      secure,
      auth: url.username
        ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
        : undefined,
    };
  } catch {
    throw new Error(UNREADABLE_URL);
  }
}

/** Nodemailer never sees the parameters, since it takes any of its options from them. */
export function parseSmtpUrl(url: string) {
  const { address, parameters } = splitUrl(url);
  const server = parseAddress(address);
  if (!server.host) throw new Error('names no host.');
  refuseOthers(parameters, { requireTLS: ['true'], secure: [String(server.secure)] });
  return server;
}
