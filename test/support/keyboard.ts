import { expect, type Locator, type Page } from '@playwright/test';
import { button, field, type Name } from './steps';

// Twice round the longest screen.
const MOST_PRESSES = 200;

/** A control shows the browser's ring. A text field may show its caret and border instead. */
const showsFocus = (target: Locator) =>
  target.evaluate(
    (element) =>
      element.matches(':focus-visible') &&
      (element.matches('input, textarea') || getComputedStyle(element).outlineStyle !== 'none'),
  );

const keyTowards = (target: Locator) =>
  // In one call to the page, where `evaluate` makes several.
  target.evaluateAll(([element]) => {
    const focused = document.activeElement ?? document.body;
    if (!element || element === focused) return null;
    const isBehind = focused.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_PRECEDING;
    return isBehind ? 'Shift+Tab' : 'Tab';
  });

/** Moves the focus there with the Tab key alone, and checks that it can be seen. */
async function tabTo(target: Locator): Promise<void> {
  await expect(target).toBeEnabled();
  for (let presses = 0; presses < MOST_PRESSES; presses++) {
    const key = await keyTowards(target);
    if (!key) break;
    await target.page().keyboard.press(key);
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
  expect(await showsFocus(target), `${String(target)} shows its focus`).toBe(true);
}

export async function activate(target: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

export async function typeInto(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.press('ControlOrMeta+A');
  await target.page().keyboard.type(text);
}

export const pressButton = (page: Page, name: Name) => activate(button(page, name).first());

export async function openByKeys(page: Page, opener: Name) {
  await pressButton(page, opener);
  await expect(page.locator('[role=dialog]:focus-within')).toBeVisible();
}

/** Fills the open sheet's fields by their labels, and confirms it. */
export async function confirmByKeys(page: Page, name: Name, fields: Record<string, string> = {}) {
  const sheet = page.getByRole('dialog');
  for (const [label, text] of Object.entries(fields)) await typeInto(field(page, label), text);
  await activate(sheet.getByRole('button', { name, exact: true }));
  await expect(sheet).toBeHidden();
}

/** From the sheet's first control, steps off each of its ends in turn. */
export async function expectFocusTrapped(page: Page) {
  const holdingFocus = page.locator('[role=dialog]:focus-within');
  await expect(holdingFocus).toBeVisible();
  for (const key of ['Shift+Tab', 'Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(holdingFocus).toBeVisible();
  }
}
