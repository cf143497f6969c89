import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { clockShiftMs } from '../../dev/clock-shift';
import { shiftDate } from '../../dev/shifted-date.js';

// It has the app's headers, so it shares the app's process, and it runs nothing.
const RESTING_PLACE = './metadata.json';

/** A browser that has never been used, at the set time. */
export async function createContext(browser: Browser, options?: BrowserContextOptions) {
  const context = await browser.newContext(options);
  await context.addInitScript(shiftDate, clockShiftMs());
  // With no window, Chromium ends a page that asks for the print dialog. So the app must save.
  await context.addInitScript(() =>
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }),
  );
  return context;
}

/** `page.clock` changes a whole browser for good. */
const hasRealTimers = (tab: Page) =>
  tab.evaluate(() => String(setTimeout).includes('[native code]'));

/** Leaves a browser online with that new tab alone, and no data, permission, position or route. */
async function wipeAround(tab: Page) {
  const context = tab.context();
  const used = context.pages().filter((page) => page !== tab);
  // Or an app that was offline would send what it has queued.
  await Promise.all(used.map((page) => page.route('**', (route) => route.abort())));
  await context.setOffline(false);
  // The process would end with its last tab, so the new one joins it first.
  await tab.goto(RESTING_PLACE);
  await Promise.all(used.map((page) => page.close()));
  const devtools = await context.newCDPSession(tab);
  const { origin } = new URL(tab.url());
  await Promise.all([
    context.unrouteAll({ behavior: 'ignoreErrors' }),
    context.clearPermissions(),
    context.setGeolocation(null),
    devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' }),
    devtools.send('Page.resetNavigationHistory'),
  ]);
  await devtools.detach();
}

/**
 * Lends browsers that earlier tests have used. Their data is gone, but they still hold the app's
 * files and compiled code, which are half the cost of a short test.
 */
export class BrowserPool {
  private readonly resting: Page[] = [];

  constructor(private readonly browser: Browser) {}

  /** Gives its only tab, which is at the app's origin. */
  async lend(): Promise<Page> {
    const rested = this.resting.pop();
    if (rested) return rested;
    const tab = await (await createContext(this.browser)).newPage();
    await tab.goto(RESTING_PLACE);
    return tab;
  }

  async takeBack(context: BrowserContext): Promise<void> {
    const tab = await context.newPage();
    if (!(await hasRealTimers(tab))) return context.close();
    await wipeAround(tab);
    this.resting.push(tab);
  }
}
