import type {
  BrowserContext,
  BrowserType,
  CDPSession,
  LaunchOptions,
  Page,
} from '@playwright/test';
import { globSync } from 'tinyglobby';
import { inRoot } from '../../scripts/paths';
import { BEFORE_START } from './browser';
import { prepareContext } from './prepare-context';

// Or each start would unpack the app again. New browsers still ask for it compressed.
const UNCOMPRESSED = { 'accept-encoding': 'identity' };

/** A tab that stays open, since the app's process and compiled code would end with its last one. */
interface Keeper {
  page: Page;
  devtools: CDPSession;
  /** It and the blank tab that a browser starts with. */
  idleTabs: Page[];
}

/** While one copy of a module is held, each worker that loads it shares its machine code. */
const holdSqlite = (page: Page) =>
  page.evaluateHandle(
    (files) => Promise.all(files.map((file) => WebAssembly.compileStreaming(fetch(file)))),
    globSync('**/*.wasm', { cwd: inRoot('dist/web') }),
  );

/** `page.clock` changes a whole browser for good. */
const hasRealTimers = ({ page }: Keeper) =>
  page.evaluate(() => String(setTimeout).includes('[native code]'));

/** A tab is online again for a moment as it closes, and its app would send what it has queued. */
const silence = (tab: Page) => tab.evaluate('XMLHttpRequest.prototype.send = () => {}; undefined');

/** Leaves a browser online with its idle tabs alone, and no data, permission, position or route. */
async function wipe({ page, devtools, idleTabs }: Keeper) {
  const context = page.context();
  const used = context.pages().filter((tab) => !idleTabs.includes(tab));
  if (!(await page.evaluate(() => navigator.onLine))) await Promise.all(used.map(silence));
  await Promise.all(used.map((tab) => tab.close()));
  const { origin } = new URL(page.url());
  await Promise.all([
    // This follows whatever a closing tab has yet to write.
    page.evaluate(() => localStorage.clear()),
    devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' }),
    context.setOffline(false),
    context.unrouteAll({ behavior: 'ignoreErrors' }),
    context.clearPermissions(),
    context.setGeolocation(null),
  ]);
}

/**
 * Lends browsers that earlier tests have used. Their data is gone, but they still hold the app's
 * files and compiled code, which are half the cost of a short test.
 */
export class BrowserPool {
  private readonly keepers = new Map<BrowserContext, Keeper>();
  private readonly resting: Keeper[] = [];

  constructor(
    private readonly chromium: BrowserType,
    private readonly options: LaunchOptions,
  ) {}

  /** Gives a blank tab at the app's origin. */
  async lend(): Promise<Page> {
    const { page } = this.resting.pop() ?? (await this.launch());
    // Unlike `newPage`, this starts no process.
    const [tab] = await Promise.all([
      page.waitForEvent('popup'),
      page.evaluate('void (window.open().opener = null)'),
    ]);
    return tab;
  }

  async takeBack(context: BrowserContext): Promise<void> {
    const keeper = this.keepers.get(context);
    if (!keeper || !(await hasRealTimers(keeper))) return context.close();
    await wipe(keeper);
    this.resting.push(keeper);
  }

  /** Leaves a browser with its test's tabs alone, never to be lent again. */
  async giveUp(context: BrowserContext): Promise<void> {
    for (const tab of this.keepers.get(context)?.idleTabs ?? []) await tab.close();
  }

  async close(): Promise<void> {
    await Promise.all([...this.keepers.keys()].map((context) => context.close()));
  }

  /** With a temporary profile on disk, where SQLite's files cost far less than in a private window. */
  private async launch(): Promise<Keeper> {
    const options = { ...this.options, extraHTTPHeaders: UNCOMPRESSED };
    const context = await prepareContext(await this.chromium.launchPersistentContext('', options));
    const page = await context.newPage();
    // It has the app's headers, so it shares the app's process.
    await page.goto(BEFORE_START);
    await holdSqlite(page);
    const keeper = { page, devtools: await context.newCDPSession(page), idleTabs: context.pages() };
    this.keepers.set(context, keeper);
    return keeper;
  }
}
