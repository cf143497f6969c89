import './set-clock';
import { writeFile } from 'node:fs/promises';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  type TestInfo,
} from '@playwright/test';
import type { Person } from '../../dev/accounts';
import { findTestBrowser } from '../../scripts/chromium';
import { launchOptionsFor, storedSession } from './browser';
import { BrowserErrors } from './browser-errors';
import { BrowserPool } from './browser-pool';
import { CHEAPER_PAGES } from './cheaper-pages';
import { pictureOf, stopDrawing } from './drawing';
import { createGiven } from './given';
import { prepareContext } from './prepare-context';
import { breakServer, FAULT_LOGS } from './server-faults';
import { startStack, type Stack } from './stack';
import { applyOptions, areUndoable, type TabOptions } from './tab-options';

interface Fixtures {
  /** Whether anyone will look at the pages of used browsers. */
  isWatched: boolean;
  given: ReturnType<typeof createGiven>;
  browserErrors: BrowserErrors;
  breakServer: typeof breakServer;
  /** A browser that has never been used, at the set time and with its errors watched. */
  newContext: (options?: BrowserContextOptions) => Promise<BrowserContext>;
  /** A tab in a browser of its own: a wiped one from the pool, unless an option cannot be undone. */
  newTab: (options?: TabOptions) => Promise<Page>;
  /** Opens the app in a browser of that person's own, or signed out. `path` is under /app/. */
  open: (person?: Person | null, options?: TabOptions & { path?: string }) => Promise<Page>;
}

const hasFailed = ({ status, expectedStatus }: TestInfo) => status !== expectedStatus;

let pictures = 0;

/** Playwright's own would show the idle tabs, and leave blank those that are not drawn. */
async function pictureTabs(context: BrowserContext, testInfo: TestInfo) {
  for (const tab of context.pages()) {
    // A tab that has hung or crashed gives none.
    await pictureOf(tab, testInfo.outputPath(`tab-${++pictures}.png`)).catch(() => null);
  }
}

export const test = base.extend<
  Fixtures & { emptyStack: undefined },
  { stack: Stack; pool: BrowserPool }
>({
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
        args: [...launchOptionsFor(stack).args, ...CHEAPER_PAGES],
        executablePath: findTestBrowser(),
      });
    },
    { scope: 'worker' },
  ],

  isWatched: ({ headless, trace }, use) => use(!headless || trace !== 'off'),

  baseURL: ({ stack }, use) => use(`${stack.origin}/app/`),

  emptyStack: [
    async ({ stack }, use, testInfo) => {
      await stack.reset();
      await use(undefined);
      if (hasFailed(testInfo)) {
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

  pool: [
    async ({ playwright, launchOptions }, use) => {
      const pool = new BrowserPool(playwright.chromium, launchOptions);
      await use(pool);
      await pool.close();
    },
    { scope: 'worker' },
  ],

  async newContext({ browser, browserErrors }, use, testInfo) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await prepareContext(await browser.newContext(options));
      contexts.push(context);
      browserErrors.watch(context);
      return context;
    });
    for (const context of contexts) {
      if (hasFailed(testInfo)) await pictureTabs(context, testInfo);
      await context.close();
    }
  },

  async newTab({ pool, newContext, browserErrors, isWatched }, use, testInfo) {
    const lent = new Map<BrowserContext, () => void>();
    await use(async (options = {}) => {
      if (!areUndoable(options)) return (await newContext(options)).newPage();
      const tab = await pool.lend();
      lent.set(tab.context(), browserErrors.watch(tab.context()));
      await Promise.all([applyOptions(tab, options), isWatched || stopDrawing(tab)]);
      return tab;
    });
    for (const stopWatching of lent.values()) stopWatching();
    for (const used of lent.keys()) {
      if (hasFailed(testInfo)) {
        await pool.giveUp(used);
        await pictureTabs(used, testInfo);
        // Playwright describes a failed test's page as its browser closes.
        await used.close();
      } else await pool.takeBack(used);
    }
  },

  async open({ newTab, stack }, use) {
    await use(async (person, { path = '', ...options } = {}) => {
      const page = await newTab({
        storageState: person ? await storedSession(stack.origin, person) : undefined,
        permissions: options.geolocation ? ['geolocation'] : undefined,
        ...options,
      });
      await page.goto(`./${path.replace(/^\//, '')}`);
      return page;
    });
  },
});

export { expect };
