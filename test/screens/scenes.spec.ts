import { expect, type Page } from '@playwright/test';
import { COLOUR_RULES, findAccessFaults } from '../support/axe';
import { expectFocusTrapped } from '../support/keyboard';
import { button, control, shown } from '../support/steps';
import { SCENES } from './catalogue';
import { test } from './fixtures';
import type { Scene } from './scene';
import { finishLoading, settle } from './settle';
import { findSpills } from './spills';
import { inEachTightLayout } from './tight-layouts';
import { closeSheet, enterScene, expectText, openerOf, openSheet, urlOf, wayIn } from './visit';
import type { World } from './world';

async function expectAccessible(page: Page, name: string) {
  await finishLoading(page);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [current, other] = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  expect.soft(await findAccessFaults(page), `${name} in ${current}`).toEqual([]);
  await page.emulateMedia({ colorScheme: other });
  await settle(page);
  expect.soft(await findAccessFaults(page, COLOUR_RULES), `${name} in ${other}`).toEqual([]);
}

const expectTextFits = (page: Page, world: World, name: string) =>
  inEachTightLayout(page, world, async (layout) => {
    // A slow machine may need longer for one look than a spill is given to go away.
    if ((await findSpills(page)).length === 0) return;
    await expect
      .configure({ soft: true })
      .poll(() => findSpills(page), { message: `${name}, ${layout}`, timeout: 2000 })
      .toEqual([]);
  });

/** Comes by the scene's way in where it has one, then goes back and forward in the browser. */
async function arrive(page: Page, world: World, scene: Scene) {
  if (!scene.from) return enterScene(page, world, scene);
  const [address, name] = scene.from;
  const [start, end] = [await urlOf(world, address), await urlOf(world, scene.path)];
  await page.goto(start);
  await wayIn(page, name).click();
  await expect(page).toHaveURL(end);
  await page.goBack();
  await expect(page).toHaveURL(start);
  await expect(wayIn(page, name)).not.toHaveAttribute('aria-selected', 'true');
  await page.goForward();
  await expect(page).toHaveURL(end);
  await expectText(page, scene.shows);
}

async function expectReloadAndBack(page: Page, { shows, keepsDraft }: Scene) {
  const address = page.url();
  await page.reload();
  await expectText(page, shows);
  await expect(page).toHaveURL(address);

  if (!(await button(page, 'Back').isVisible())) return;
  await button(page, 'Back').click();
  if (keepsDraft) await button(page, 'Discard').click();
  await expect(page).not.toHaveURL(address);
  await expect(control(page, 'heading', /./).first()).toBeVisible();
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible, fits and keeps its address`, async ({
    world,
    pageFor,
    browserErrors,
  }) => {
    if (scene.provokes) browserErrors.allow(scene.provokes);
    const page = await pageFor(scene);
    await arrive(page, world, scene);
    await expectAccessible(page, scene.name);
    await expectTextFits(page, world, scene.name);

    for (const sheet of scene.sheets ?? []) {
      await test.step(`its ${sheet.name} sheet`, async () => {
        await openSheet(page, world, sheet);
        await expectFocusTrapped(page);
        await expectAccessible(page, sheet.name);
        await expectTextFits(page, world, sheet.name);
        await closeSheet(page, sheet);
        await expect.soft(openerOf(page, sheet)).toBeFocused();
      });
    }

    if (!scene.fleeting) await expectReloadAndBack(page, scene);
  });
}

test('text that outgrows its box or is too faint is noticed', async ({ world, pageFor }) => {
  const page = await pageFor({ path: 'welcome' });
  await page.goto(await urlOf(world, 'welcome'));
  await shown(page, 'Find a shop').evaluate((text) => (text.style.minWidth = '500px'));
  expect(await findSpills(page)).toContain('Find a shop');

  await shown(page, 'Find a shop').evaluate((text) => (text.style.cssText = 'opacity: 0.3'));
  await finishLoading(page);
  for (const rules of [undefined, COLOUR_RULES]) {
    expect(await findAccessFaults(page, rules)).toEqual([
      expect.stringMatching(/^color-contrast.*Find a shop/s),
    ]);
  }
});
