import { ZONE_RULES_HEADER, zoneRules } from '@mendlane/domain';
import type { App } from './types';

const TWO_YEARS_SECONDS = 2 * 365 * 24 * 60 * 60;

const LOCAL_HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  [ZONE_RULES_HEADER]: zoneRules().version,
};
const PUBLIC_HEADERS = {
  ...LOCAL_HEADERS,
  'strict-transport-security': `max-age=${TWO_YEARS_SECONDS}; includeSubDomains`,
};

/** For every answer. On localhost, HSTS would bind every port, and so other people's programs. */
export const baseHeaders = (hostname: string): Record<string, string> =>
  hostname.toLowerCase() === 'localhost' ? LOCAL_HEADERS : PUBLIC_HEADERS;

export function addSecurityHeaders(app: App): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(baseHeaders(request.hostname));
    done();
  });
}

/** For a link's preview on any site. Only for an hour, since a picture can be taken down. */
export const PUBLIC_PICTURE_HEADERS = {
  'cache-control': 'public, max-age=3600',
  'cross-origin-resource-policy': 'cross-origin',
};
