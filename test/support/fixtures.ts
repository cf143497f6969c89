import './set-clock';
import { writeFile } from 'node:fs/promises';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Person } from '../../dev/accounts';
import { clockShiftMs } from '../../dev/clock-shift';
import { shiftDate } from '../../dev/shifted-date.js';
import { findTestBrowser } from '../../scripts/chromium';
import { launchOptionsFor, storedSession } from './browser';
import { BrowserErrors } from './browser-errors';
import { createGiven } from './given';
import { breakServer, FAULT_LOGS } from './server-faults';
import { startStack, type Stack } from './stack';

interface Fixtures {
  given: ReturnType<typeof createGiven>;
  browserErrors: BrowserErrors;
  breakServer: typeof breakServer;
  /** A blank browser, at the set time and with its errors watched. It closes with the test. */
  newContext: (options?: BrowserContextOptions) => Promise<BrowserContext>;
  /** Opens the app in a browser of that person's own, or signed out. `path` is under /app/. */
  open: (
    person?: Person | null,
    options?: BrowserContextOptions & { path?: string },
  ) => Promise<Page>;
}

async function prepare(context: BrowserContext, errors: BrowserErrors) {
  errors.watch(context);
  await context.addInitScript(shiftDate, clockShiftMs());
  // With no window, Chromium ends a page that asks for the print dialog. So the app must save.
  await context.addInitScript(() =>
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }),
  );
  return context;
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
      await use({
        ...launchOptions,
        ...launchOptionsFor(stack),
        executablePath: findTestBrowser(),
      });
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

  async breakServer({ browserErrors }, use) {
    browserErrors.allow(FAULT_LOGS);
    await use(breakServer);
  },

  async context({ context, browserErrors }, use) {
    await use(await prepare(context, browserErrors));
  },

  async newContext({ browser, browserErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return prepare(context, browserErrors);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async open({ newContext, stack }, use) {
    await use(async (person, { path = '', ...options } = {}) => {
      const context = await newContext({
        storageState: person ? await storedSession(stack.origin, person) : undefined,
        permissions: options.geolocation ? ['geolocation'] : undefined,
        ...options,
      });
      const page = await context.newPage();
      await page.goto(`./${path.replace(/^\//, '')}`);
      return page;
    });
  },
});

export { expect };
