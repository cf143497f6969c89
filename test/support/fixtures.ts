import { writeFile } from 'node:fs/promises';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Person } from '../../dev/accounts';
import { launchOptionsFor, storedSession } from './browser';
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
      await use({ ...launchOptions, ...launchOptionsFor(stack) });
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
