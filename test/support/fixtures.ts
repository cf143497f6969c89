import { writeFile } from 'node:fs/promises';
import type { User } from '@mendlane/domain';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Person } from '../../dev/accounts';
import { publicKeyHash } from '../../dev/certificates';
import { findChromium } from '../../scripts/chromium';
import { BrowserErrors } from './browser-errors';
import { createGiven } from './given';
import { startStack, type Stack } from './stack';

interface Fixtures {
  given: ReturnType<typeof createGiven>;
  browserErrors: BrowserErrors;
  /** Opens the app in a browser of that person's own, or signed out. `path` is under /app/. */
  open: (
    person?: Person | null,
    options?: BrowserContextOptions & { path?: string },
  ) => Promise<Page>;
}

async function storedSession(origin: string, { token, get }: Person) {
  const value = JSON.stringify({ token, user: await get<User>('/me') });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'mendlane.session', value }] }],
  };
}

export const test = base.extend<Fixtures & { emptyStack: undefined }, { stack: Stack }>({
  stack: [
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.destroy();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  launchOptions: [
    async ({ launchOptions, stack }, use) => {
      // Chromium accepts this one key, and checks every other certificate as usual.
      const trust = `--ignore-certificate-errors-spki-list=${publicKeyHash(stack.tls.server.cert)}`;
      await use({ ...launchOptions, executablePath: findChromium(), args: [trust] });
    },
    { scope: 'worker' },
  ],

  baseURL: ({ stack }, use) => use(`${stack.origin}/app/`),

  emptyStack: [
    async ({ stack }, use, testInfo) => {
      await stack.reset();
      await use(undefined);
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('server.log'), stack.serverLog.join('\n'));
      }
    },
    { auto: true },
  ],

  given: ({ stack }, use) => use(createGiven(stack)),

  async browserErrors({}, use) {
    const errors = new BrowserErrors();
    await use(errors);
    expect(errors.unexpected(), 'errors in the browser').toEqual([]);
  },

  async context({ context, browserErrors }, use) {
    browserErrors.watch(context);
    await use(context);
  },

  async open({ browser, stack, browserErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (person, { path = '', ...options } = {}) => {
      const context = await browser.newContext({
        storageState: person ? await storedSession(stack.origin, person) : undefined,
        permissions: options.geolocation ? ['geolocation'] : undefined,
        ...options,
      });
      contexts.push(context);
      browserErrors.watch(context);
      const page = await context.newPage();
      await page.goto(`./${path.replace(/^\//, '')}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
