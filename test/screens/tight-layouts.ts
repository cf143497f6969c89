import type { Page } from '@playwright/test';
import { PHONE_BROWSER } from '../support/browser';
import { lengthenNames } from './long-names';
import { settle } from './settle';
import { translatePage } from './translate-page';
import type { World } from './world';

type Undo = () => Promise<unknown>;

const setFontSize = (page: Page, size: string) =>
  page.evaluate((value) => (document.documentElement.style.fontSize = value), size);

async function narrow(page: Page) {
  await page.setViewportSize({ width: 320, height: 568 });
  return () => page.setViewportSize(PHONE_BROWSER.viewport);
}

const narrowIn = (language: string) => async (page: Page) => {
  const widen = await narrow(page);
  await settle(page);
  const restore = await translatePage(page, language);
  return () => restore().then(widen);
};

const TIGHT_LAYOUTS = {
  narrow,
  german: narrowIn('de'),
  japanese: narrowIn('ja'),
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
