import type { Page } from '@playwright/test';
import { PHONE_BROWSER } from '../support/browser';
import { lengthenNames } from './long-names';
import type { World } from './world';

type Undo = () => Promise<unknown>;

const setFontSize = (page: Page, size: string) =>
  page.evaluate((value) => (document.documentElement.style.fontSize = value), size);

const TIGHT_LAYOUTS = {
  async narrow(page) {
    await page.setViewportSize({ width: 320, height: 568 });
    return () => page.setViewportSize(PHONE_BROWSER.viewport);
  },
  'long-names': lengthenNames,
  async 'large-text'(page) {
    await setFontSize(page, '200%');
    return () => setFontSize(page, '');
  },
} satisfies Record<string, (page: Page, world: World) => Promise<Undo>>;

type TightLayout = keyof typeof TIGHT_LAYOUTS;

/** Calls `look` under each thing that can break a layout. */
export async function inEachTightLayout(
  page: Page,
  world: World,
  look: (layout: TightLayout) => Promise<void>,
): Promise<void> {
  for (const layout of Object.keys(TIGHT_LAYOUTS) as TightLayout[]) {
    const undo = await TIGHT_LAYOUTS[layout](page, world);
    await look(layout);
    await undo();
  }
}
