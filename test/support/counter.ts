import type { Page } from '@playwright/test';
import { expect } from './fixtures';
import { button, confirmSheet, control, field, makeMove, openTab } from './steps';

export async function openJob(page: Page, model: string, tab = 'In progress') {
  await openTab(page, tab);
  await button(page, new RegExp(`${model}.*(ML-|Submitted)`)).click();
  await expect(control(page, 'heading', new RegExp(model))).toBeVisible();
}

export async function startWalkIn(
  page: Page,
  name: string,
  model: string,
  fault: string,
  price: string,
) {
  await button(page, 'New repair').click();
  await field(page, 'Phone or name').fill(name);
  await control(page, 'radio', /^New customer/).click();
  await control(page, 'radio', 'Phone').click();
  await field(page, 'Brand').fill('Google');
  await field(page, 'Model').fill(model);
  await control(page, 'checkbox', fault).click();
  await field(page, 'Estimate').fill(price);
}

export async function startReturn(page: Page, name: string, fault: string) {
  await button(page, 'New repair').click();
  await field(page, 'Phone or name').fill(name);
  await control(page, 'radio', new RegExp(`${name}.*here`)).click();
  await control(page, 'checkbox', fault).click();
}

export async function enter(page: Page, action = 'Check in without printing') {
  await button(page, action).click();
  await expect(control(page, 'list', 'Timeline')).toBeVisible();
}

export async function mend(page: Page) {
  await makeMove(page, 'Diagnose');
  await button(page, 'Mark ready').click();
  await control(page, 'radio', 'Repaired').check();
  await confirmSheet(page, 'Mark ready');
}

/** Ends the open repair, with one of the chips of that move's sheet. */
export async function close(page: Page, move: string, chip?: string) {
  await button(page, move).click();
  if (chip) await control(page, 'checkbox', chip).click();
  await confirmSheet(page, move);
}
