import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { PHONE_BROWSER } from '../../support/browser';
import { finishLoading, settle } from '../settle';
import { inEachTightLayout } from '../tight-layouts';
import type { World } from '../world';
import { PICTURES, type State } from './folder';

const PHONE = PHONE_BROWSER.viewport;
const WIDE = { width: 1280, height: 800 };
const TALLEST = 2400;
const MAP_DRAWING_MS = 600;

export async function shoot(page: Page, name: string, state: State): Promise<void> {
  await settle(page);
  if (await page.getByLabel(/\bmap\b/i).count()) await page.waitForTimeout(MAP_DRAWING_MS);
  await page.screenshot({ path: join(PICTURES, `${name}.${state}.png`) });
}

/** How far the sheet, or else the screen, can scroll. */
async function hiddenHeight(page: Page): Promise<number> {
  await settle(page);
  return page.evaluate(() => {
    const front = document.querySelector('[role=dialog]') ?? document.body;
    const scrollers = Array.from(front.querySelectorAll('div')).filter(
      (box) => getComputedStyle(box).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });
}

/** Screens scroll inside the window, so it is the window that has to grow. */
async function shootUnrolled(page: Page, name: string, state: State) {
  const size = page.viewportSize() ?? PHONE;
  const height = Math.min(TALLEST, size.height + (await hiddenHeight(page)));
  await page.setViewportSize({ ...size, height });
  await shoot(page, name, state);
  await page.setViewportSize(size);
}

/** Pictures what the page shows in every size and colour scheme, and leaves it as it was. */
export async function shootEveryLook(page: Page, world: World, name: string): Promise<void> {
  await finishLoading(page);
  await shoot(page, name, 'full');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot(page, name, 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
  if ((await hiddenHeight(page)) > 0) await shootUnrolled(page, name, 'scrolled');
  await inEachTightLayout(page, world, (layout) => shootUnrolled(page, name, layout));
  await page.setViewportSize(WIDE);
  await shoot(page, name, 'wide');
  await page.setViewportSize(PHONE);
}
