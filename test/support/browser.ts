import type { User } from '@mendlane/domain';
import type { BrowserContextOptions } from '@playwright/test';
import type { Person } from '../../dev/accounts';
import { publicKeyHash } from '../../dev/certificates';
import { findChromium } from '../../scripts/chromium';
import type { Stack } from './stack';

export const PHONE_BROWSER = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
  // Or every new browser would download the app twice. offline.spec.ts allows them.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

export const WITH_MOTION = { reducedMotion: 'no-preference' } as const;

/** A path for `open` that starts no app, so that a test can prepare the page first. */
export const BEFORE_START = 'metadata.json';

/** Chromium accepts the stack's one key, and checks every other certificate as usual. */
export const launchOptionsFor = ({ tls }: Stack) => ({
  executablePath: findChromium(),
  args: [`--ignore-certificate-errors-spki-list=${publicKeyHash(tls.server.cert)}`],
});

export async function storedSession(origin: string, { token, get }: Pick<Person, 'token' | 'get'>) {
  const value = JSON.stringify({ token, user: await get<User>('/me') });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'mendlane.session', value }] }],
  };
}

export type StoredSession = Awaited<ReturnType<typeof storedSession>>;
