import type { Page } from '@playwright/test';
import { shiftDate } from '../../dev/shifted-date.js';

/** Sets one tab's date, which runs on from there. Unlike `page.clock`, it ends with the tab. */
export async function setPageTime(page: Page, time: number): Promise<void> {
  const step = time - (await page.evaluate(() => Date.now()));
  await page.addInitScript(shiftDate, step);
  await page.evaluate(shiftDate, step);
}
