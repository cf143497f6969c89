import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { pictureOf } from './drawing';
import type { Stack } from './stack';

// Other tabs, and screens beneath the top one, stay in the page, hidden.
const onScreen = (found: Locator) => found.filter({ visible: true });

export type Name = string | RegExp;

export const control = (page: Page, role: Parameters<Page['getByRole']>[0], name: Name) =>
  onScreen(page.getByRole(role, { name, exact: true }));

export const button = (page: Page, name: Name) => control(page, 'button', name);

export const field = (page: Page, name: Name) => control(page, 'textbox', name);

export const shown = (page: Page, text: Name) => onScreen(page.getByText(text, { exact: true }));

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Opens a filter chip's sheet, and takes one of its options. */
export async function chooseFromChip(page: Page, chip: string, option: string) {
  await control(page, 'checkbox', chip).click();
  await control(page, 'radio', option).click();
}

/** Presses a button, and gives the file that it saves. */
export async function download(page: Page, label: Name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return file;
}

export const downloadText = async (page: Page, label: Name) =>
  readFile(await (await download(page, label)).path(), 'utf8');

export async function confirmSheet(page: Page, label: string) {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** A new shop’s lies below its notices, and the scroll to it can cancel the press. */
export const openNewRequest = (page: Page, device: Name) =>
  expect(async () => {
    if (!page.url().includes('/repairs/')) await button(page, device).click();
    await expect(page).toHaveURL(/\/repairs\//, { timeout: 3000 });
  }).toPass();

/** Makes a staff move, filling its sheet's fields by their labels. */
export async function makeMove(page: Page, label: string, fields: Record<string, string> = {}) {
  const move = button(page, label);
  const withNote = button(page, new RegExp(`^${label}, with a note`));
  await expect(move).toBeEnabled();
  await expect(page.getByTestId('below-fold')).toHaveCount(0);
  const isOneTap = await withNote.isVisible();
  if (isOneTap && Object.keys(fields).length === 0) {
    await move.click();
    return expect(move).toBeHidden();
  }
  await (isOneTap ? withNote : move).click();
  for (const [name, value] of Object.entries(fields)) await field(page, name).fill(value);
  await confirmSheet(page, label);
}

export const expectSignedOut = (page: Page) => expect(button(page, 'For businesses')).toBeVisible();

/** From Shops, or from a link that needs an account and so has asked for the address already. */
export async function signIn(page: Page, stack: Stack, email: string) {
  await button(page, 'Sign in').or(field(page, 'E-mail address')).click();
  await enterEmailAndCode(page, stack, email);
}

export async function enterEmailAndCode(page: Page, stack: Stack, email: string) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'One-time code').fill(await stack.nextCode(email.trim().toLowerCase()));
}

export async function chooseRole(page: Page, role: 'customer' | 'business', name: string) {
  await control(page, 'radio', new RegExp(`I’m a ${role}`)).click();
  await field(page, 'Your name').fill(name);
  await button(page, 'Continue').click();
}

/** From "Delete my data" to the farewell. */
export async function confirmDeletion(page: Page) {
  await button(page, 'Continue').click();
  await field(page, 'Type DELETE to confirm').fill('delete ');
  await confirmSheet(page, 'Delete my data');
  await expect(shown(page, 'Your account is closed')).toBeVisible();
}

/** From Shop detail to the second booking step. */
export async function enterLaptop(page: Page) {
  await button(page, 'Book repair').click();
  await control(page, 'radio', 'Laptop').click();
  await field(page, 'Brand').fill('Dell');
  await field(page, 'Model').fill('XPS 13');
  await button(page, 'Next').click();
}

export async function bookLaptop(page: Page, issue = 'It will not charge from either port.') {
  await enterLaptop(page);
  await field(page, 'Describe the problem').fill(issue);
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
}

/** Attaches a first photo: a picture of the page itself. */
export async function attachPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  const buffer = await pictureOf(page);
  await (await chooser).setFiles({ name: 'hinge.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
}

/** Gives a way to read how many times the page has been tapped from now on. */
export async function countTaps(page: Page): Promise<() => number> {
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');
  return () => taps;
}

/** Waits until the app has asked for all that it loads after its first screen. */
export const appIsLoaded = (page: Page) =>
  page.locator('html[data-loaded]').waitFor({ state: 'attached' });

/** The app holds a call on the feed only once it has all of the account's repairs. */
export const repairsHaveArrived = (page: Page) =>
  expect
    .poll(async () => (await page.requests()).map((request) => request.url()))
    .toContainEqual(expect.stringMatching(/\/repairs\?.*wait=[1-9]/));

export async function goOffline(page: Page): Promise<void> {
  await appIsLoaded(page);
  await page.context().setOffline(true);
}
