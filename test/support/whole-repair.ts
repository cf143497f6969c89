import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  bookLaptop,
  button,
  confirmSheet,
  control,
  makeMove,
  openNewRequest,
  openTab,
  shown,
} from './steps';

const ISSUE = 'It will not charge since a small tea spill.';

/** The customer starts on the shop's page, and its staff on the Queue. */
export async function takeRepairToPickup({ customer, staff }: Record<'customer' | 'staff', Page>) {
  await test.step('the customer books', () => bookLaptop(customer, ISSUE));

  await test.step('the shop accepts, checks in and repairs', async () => {
    await openNewRequest(staff, /Dell XPS 13/);
    await button(staff, 'Accept').click();
    await control(staff, 'radiogroup', 'Day').getByRole('radio').nth(2).click();
    await control(staff, 'radio', '10:30 AM').click();
    await confirmSheet(staff, 'Accept');
    await expect(control(customer, 'list', 'Timeline')).toContainText(/Accepted.*10:30\sAM/);

    await makeMove(staff, 'Check in');
    await makeMove(staff, 'Diagnose');
    await makeMove(staff, 'Start repair', { 'Note for the customer': 'Replacing the port.' });
    await button(staff, 'Mark ready').click();
    await control(staff, 'radio', 'Repaired').click();
    await confirmSheet(staff, 'Mark ready');
  });

  await test.step('the customer collects with their code', async () => {
    const code = await shown(customer, /^\d \d \d \d$/).innerText();
    await makeMove(staff, 'Mark collected', { 'Pickup code': code });
    await expect(shown(customer, 'Read-only')).toBeVisible();
  });
}

export async function expectRecordInHistory(page: Page) {
  await openTab(page, 'History');
  await button(page, /Dell XPS 13.*Collected/).click();
  await expect(shown(page, ISSUE)).toBeVisible();
  await expect(control(page, 'list', 'Timeline').getByRole('listitem')).toHaveText([
    /^Collected/,
    /^Ready/,
    /^Repairing.*Replacing the port/,
    /^Diagnosing/,
    /^Checked in/,
    /^Accepted/,
    /^Submitted/,
  ]);
  await expect(page.getByRole('textbox')).toHaveCount(0);
}
