import { expect, type Page } from '@playwright/test';
import { storedSession } from '../support/browser';
import { button, control, shown, type Name } from '../support/steps';
import type { TabOptions } from '../support/tab-options';
import type { Address, Scene, Sheet, Visit } from './scene';
import { personFor, type World } from './world';

export const urlOf = async (world: World, path: Address) =>
  `${world.stack.origin}/app/${typeof path === 'string' ? path : await path(world)}`;

/** What `browser.newContext` needs for a visit: the session and the position. */
export async function contextFor(world: World, { who, near }: Visit): Promise<TabOptions> {
  await world.forgetSignIns();
  return {
    storageState: who && (await storedSession(world.stack.origin, await personFor(world, who))),
    ...(near && { geolocation: near, permissions: ['geolocation'] }),
  };
}

/** Not by `expect`, which describes the whole page at each try. */
export const expectText = (page: Page, text: Name) => shown(page, text).first().waitFor();

/** The button or tab that a scene's `from` names. */
export const wayIn = (page: Page, name: Name) =>
  button(page, name)
    .or(control(page, 'tab', name))
    .first();

export async function enterScene(page: Page, world: World, scene: Scene): Promise<void> {
  await page.goto(await urlOf(world, scene.path));
  await scene.steps?.(page, world);
  await expectText(page, scene.shows);
}

export const openerOf = (page: Page, { opener }: Sheet) =>
  button(page, opener)
    .or(control(page, 'checkbox', opener))
    .first();

const sheetButton = (page: Page, name: Name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).first();

export async function openSheet(page: Page, world: World, sheet: Sheet): Promise<void> {
  await sheet.before?.(page, world);
  await expect(openerOf(page, sheet)).toBeEnabled();
  await openerOf(page, sheet).press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  for (const name of sheet.onward ?? []) {
    const heading = page.getByRole('dialog').getByRole('heading').first();
    const title = await heading.innerText();
    await sheetButton(page, name).press('Enter');
    await expect(heading).not.toHaveText(title);
  }
}

async function escapeSheet(page: Page, { onward = [], stepsBack }: Sheet) {
  for (const name of stepsBack ? [...onward].reverse() : []) {
    await page.keyboard.press('Escape');
    await expect(sheetButton(page, name)).toBeVisible();
  }
  await page.keyboard.press('Escape');
}

/** A sheet whose payment has failed asks before it closes. */
export async function abandonSheet(page: Page, sheet: Sheet): Promise<void> {
  await escapeSheet(page, sheet);
  const discard = page.getByRole('dialog').getByRole('button', { name: 'Discard', exact: true });
  await expect(async () => {
    if (await discard.isVisible()) await discard.click();
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 500 });
  }).toPass();
}

export async function closeSheet(page: Page, sheet: Sheet): Promise<void> {
  await escapeSheet(page, sheet);
  await expect(page.getByRole('dialog')).toBeHidden();
}
