import { expect, type Page } from '@playwright/test';
import { setPageTime } from './page-time';

// Longer than the app waits for any call but a file's.
const PAST_TIMEOUT_MS = 45_000;

/** Whether a call is stopped before the server gets it, or after the server has acted on it. */
const STAGES = {
  slow: 'Request',
  failing: 'Request',
  absent: 'Request',
  'slow reply': 'Response',
  'lost reply': 'Response',
} as const;

export type ServerFault = keyof typeof STAGES;

/** What Chromium logs of the calls that a fault spoils. */
export const FAULT_LOGS = /net::ERR_(CONNECTION_(REFUSED|RESET)|TIMED_OUT)|status of 503/;

/**
 * Spoils one page's API calls until `mend`, while other people's go on. `only` picks calls by method
 * and path, as in /^POST \/repairs$/.
 */
export async function breakServer(page: Page, fault: ServerFault, only = /./) {
  const devtools = await page.context().newCDPSession(page);
  const calls: string[] = [];
  const held: string[] = [];
  // The page may have given up on a call meanwhile.
  const settle: (...command: Parameters<typeof devtools.send>) => Promise<unknown> = (...command) =>
    devtools.send(...command).catch(() => undefined);

  devtools.on('Fetch.requestPaused', ({ requestId, request }) => {
    const { pathname } = new URL(request.url);
    const call = `${request.method} ${pathname}`;
    if (pathname.startsWith('/app/') || !only.test(call)) {
      void settle('Fetch.continueRequest', { requestId });
      return;
    }
    calls.push(call);
    if (fault === 'slow' || fault === 'slow reply') {
      held.push(requestId);
    } else if (fault === 'failing') {
      void settle('Fetch.fulfillRequest', { requestId, responseCode: 503, body: '' });
    } else {
      const errorReason = fault === 'absent' ? 'ConnectionRefused' : 'ConnectionReset';
      void settle('Fetch.failRequest', { requestId, errorReason });
    }
  });
  await devtools.send('Fetch.enable', { patterns: [{ requestStage: STAGES[fault] }] });

  // The feed's open call began before the fault. An app that comes to the front asks afresh.
  const askAfresh = async () => {
    if (!only.test('GET /repairs')) return;
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  };
  await askAfresh();

  return {
    /** Each spoilt call so far, as in `POST /auth/code`. */
    calls,
    /** Moves the page's clock past the app's patience, and ends the calls that a slow fault holds. */
    async timeOut() {
      await expect.poll(() => held.length, 'a call to time out').toBeGreaterThan(0);
      await setPageTime(page, (await page.evaluate(() => Date.now())) + PAST_TIMEOUT_MS);
      for (const requestId of held.splice(0)) {
        await settle('Fetch.failRequest', { requestId, errorReason: 'TimedOut' });
      }
    },
    /** Lets held and later calls through, and spares the test the feed's wait before a retry. */
    async mend() {
      await devtools.send('Fetch.disable');
      await askAfresh();
    },
  };
}
