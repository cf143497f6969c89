import type { Page } from '@playwright/test';
import { PHONE_BROWSER } from '../support/browser';
import { lengthenNames } from './long-names';
import type { World } from './world';

type Undo = () => Promise<unknown>;

const setFontSize = (page: Page, size: string) =>
  page.evaluate((value) => (document.documentElement.style.fontSize = value), size);

const STRAINS = {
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

type Strain = keyof typeof STRAINS;

/** Calls `look` under each thing that can break a layout. */
export async function underEachStrain(
  page: Page,
  world: World,
  look: (strain: Strain) => Promise<void>,
): Promise<void> {
  for (const strain of Object.keys(STRAINS) as Strain[]) {
    const undo = await STRAINS[strain](page, world);
    await look(strain);
    await undo();
  }
}
