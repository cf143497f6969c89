import type { Message, Page as ListPage, Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { setPageTime } from '../support/page-time';
import { outdateApp } from '../support/later-server';
import { breakServer, FAULT_LOGS } from '../support/server-faults';
import type { Stack } from '../support/stack';
import {
  attachPhoto,
  button,
  confirmSheet,
  control,
  enterEmailAndCode,
  expectSignedOut,
  field,
  goOffline,
  shown,
} from '../support/steps';

const WORDS = 'Could I collect it on Saturday?';

test.beforeEach(({ browserErrors }) => {
  browserErrors.allow(FAULT_LOGS);
  browserErrors.allow(/status of 40[19]|ERR_INTERNET_DISCONNECTED/);
});

const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function expireAndSignIn(page: Page, stack: Stack, email: string) {
  await stack.sql('delete from sessions; delete from rate_counts; delete from sign_in_codes');
  await returnToApp(page);
  await expectSignedOut(page);
  await page.goto('./sign-in');
  await enterEmailAndCode(page, stack, email);
  await expect(page).not.toHaveURL(/sign-in/);
}

test('an expired session keeps a message, a sheet and their photos for their writer alone', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const colleague = await given.technician(shop);
  const { id } = await given.repair({ customer, shop, status: 'repairing' });
  const page = await open(shop.owner, { path: `repairs/${id}` });
  await field(page, 'Message the customer').fill('The part has come.');
  await attachPhoto(page);
  await button(page, 'Mark ready').click();
  await control(page, 'radio', /^Repaired/).click();
  await field(page, 'Work done').fill('Replaced the display cable.');
  await button(page, 'Add a part').click();
  await field(page, 'Line 1 description').fill('Display cable');
  await field(page, 'Line 1 amount').fill('39');

  await expireAndSignIn(page, stack, colleague.user.email);
  await page.goto(`./repairs/${id}`);
  await expect(field(page, 'Message the customer')).toBeEmpty();
  await expect(shown(page, /^Unfinished/)).toBeHidden();

  await expireAndSignIn(page, stack, shop.owner.user.email);
  await page.goto(`./repairs/${id}`);
  await expect(shown(page, 'Unfinished: Mark ready')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(field(page, 'Line 1 amount')).toHaveValue('39');
  await field(page, 'Line 1 amount').fill('49');
  await confirmSheet(page, 'Mark ready');
  await expect(shown(page, /^Unfinished/)).toBeHidden();
  await button(page, 'Send').click();
  await expect(shown(page, 'Sent')).toBeVisible();

  expect(await stack.sql('select work_done, total_minor::int from repairs')).toEqual([
    { work_done: 'Replaced the display cable.', total_minor: 4900 },
  ]);
  expect(await stack.sql('select body from messages where photo_path is not null')).toEqual([
    { body: 'The part has come.' },
  ]);
});

test('a note outlasts the Update screen, and a lost reply does not double it', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop });
  const page = await open(shop.owner, { path: `repairs/${id}` });
  await button(page, 'Add a staff note').click();
  await field(page, 'Staff note').fill('Cable is on order.');
  const server = await breakServer(page, 'lost reply', /notes$/);
  await button(page, 'Save note').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await server.mend();

  await outdateApp(page);
  await setPageTime(page, Date.now() + 120_000);
  await goOffline(page);
  await page.context().setOffline(false);
  await expect(shown(page, 'Update Mendlane to carry on')).toBeVisible();
  await page.unroute('**/about');
  await button(page, 'Reload to update').click();
  await button(page, 'Continue').click();
  await expect(field(page, 'Staff note')).toHaveValue('Cable is on order.');
  await confirmSheet(page, 'Save note');
  expect((await shop.owner.get<Repair>(`/repairs/${id}`)).staffNotes).toHaveLength(1);
});

test('a message that the closing of its repair overtakes can become an addendum', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'ready' });
  const page = await open(customer, { path: `repairs/${id}` });
  await field(page, 'Message the shop').fill(WORDS);
  await shop.owner.post(`/repairs/${id}/status`, { to: 'collected' });

  await expect(shown(page, 'You didn’t send this message')).toBeVisible();
  await expect(shown(page, WORDS)).toBeInViewport();
  await button(page, 'Add to record').click();
  await confirmSheet(page, 'Add');
  await expect(control(page, 'list', 'Addenda')).toContainText(WORDS);
  await expect(shown(page, 'You didn’t send this message')).toBeHidden();
});

test('a second photo joins the first, and both are sent', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop });
  const page = await open(customer, { path: `repairs/${id}` });
  await field(page, 'Message the shop').fill('Front and back');
  await attachPhoto(page);
  await attachPhoto(page);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Send').click();

  const photoPath = expect.any(String);
  await expect
    .poll(async () => (await customer.get<ListPage<Message>>(`/repairs/${id}/messages`)).items)
    .toMatchObject([
      { body: 'Front and back', photoPath },
      { body: '', photoPath },
    ]);
});

test('a cancel that the check-in overtakes says that it came too late', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'accepted' });
  const page = await open(customer, { path: `repairs/${id}` });
  const server = await breakServer(page, 'slow', /status$/);
  await button(page, 'Cancel').click();
  await button(page, 'Cancel repair').click();
  await expect.poll(() => server.calls).toHaveLength(1);
  await shop.owner.post(`/repairs/${id}/status`, { to: 'checked_in' });
  await server.mend();

  await expect(shown(page, 'It’s too late to cancel')).toBeVisible();
  await confirmSheet(page, 'Got it');
  expect(await customer.get(`/repairs/${id}`)).toMatchObject({ status: 'checked_in' });
});

test('a typed device outlasts a look at a saved one, and a claim outlasts Book again', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id, issue } = await given.repair({ customer, shop, status: 'repairing' });
  await shop.owner.post(`/repairs/${id}/status`, { to: 'ready', outcome: 'repaired' });
  await shop.owner.post(`/repairs/${id}/status`, { to: 'collected' });
  const page = await open(customer, { path: `shops/${shop.id}/book` });
  await field(page, 'Model').fill('XPS 13');
  await control(page, 'radio', /ThinkPad/).click();
  await control(page, 'radio', /A different device/).click();
  await expect(field(page, 'Model')).toHaveValue('XPS 13');

  const problem = field(page, 'Describe the problem');
  async function begin(way: string) {
    await page.goto(`./repairs/${id}`);
    await button(page, way).click();
    await button(page, 'Next').click();
  }
  await begin('Report a problem');
  await problem.fill('The flicker came back after a week.');
  await begin('Book again');
  await expect(problem).toHaveValue(issue);
  await problem.fill('It needs a new battery too.');
  await begin('Report a problem');
  await expect(problem).toHaveValue('The flicker came back after a week.');
});
