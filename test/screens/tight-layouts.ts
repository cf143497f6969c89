import type { Page } from '@playwright/test';
import { PHONE_BROWSER } from '../support/browser';
import { lengthenNames } from './long-names';
import { settle } from './settle';
import { translatePage } from './translate-page';
import type { World } from './world';

type TightLayout = 'narrow' | 'german' | 'japanese' | 'long-names' | 'large-text';
type Undo = () => Promise<unknown>;

const NARROW = { width: 320, height: 568 };

async function enlargeText(page: Page): Promise<Undo> {
  const setFontSize = (size: string) =>
    page.evaluate((value) => (document.documentElement.style.fontSize = value), size);
  await setFontSize('200%');
  return () => setFontSize('');
}

/** Calls `look` under each thing that can break a layout. */
export async function inEachTightLayout(
  page: Page,
  world: World,
  look: (layout: TightLayout) => Promise<void>,
): Promise<void> {
  async function lookAndUndo(layout: TightLayout, undo: Undo) {
    await look(layout);
    await undo();
  }

  await page.setViewportSize(NARROW);
  await look('narrow');
  await lookAndUndo('german', await translatePage(page, 'de'));
  await lookAndUndo('japanese', await translatePage(page, 'ja'));
  await page.setViewportSize(PHONE_BROWSER.viewport);
  await settle(page);
  await lookAndUndo('long-names', await lengthenNames(page, world));
  await lookAndUndo('large-text', await enlargeText(page));
}
