import { apiOrigin } from '@/platform/apiOrigin';
import { refusal } from './failures';

/** Resolves an address, which may come from an answer, and refuses any that is not our server's. */
export function ownUrl(address: string): string {
  const { href } = new URL(address, apiOrigin);
  if (!href.startsWith(`${apiOrigin}/`)) throw refusal('server_error');
  return href;
}

/** The one place where the token meets an address. The result is also an image's `source`. */
export const withCredentials = (address: string, token?: string) => ({
  uri: ownUrl(address),
  headers: token ? { Authorization: `Bearer ${token}` } : undefined,
});
