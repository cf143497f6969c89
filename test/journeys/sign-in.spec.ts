import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { setPageTime } from '../support/page-time';
import {
  button,
  confirmSheet,
  control,
  expectSignedOut,
  field,
  shown,
  signIn,
} from '../support/steps';

const EMAIL = 'ada@example.com';
const ROLE_QUESTION = 'What brings you here?';

/** Closes the app, and starts it again from its icon. */
async function restart(page: Page) {
  const next = await page.context().newPage();
  await page.close();
  await next.goto('./');
  return next;
}

test('one code lasts through a failing, absent and slow server, and a lost reply', async ({
  open,
  stack,
  breakServer,
}) => {
  const page = await open(null, { path: 'sign-in' });
  await field(page, 'E-mail address').fill(EMAIL);
  for (const [fault, cause] of [
    ['failing', 'is having trouble'],
    ['absent', 'isn’t answering'],
  ] as const) {
    const server = await breakServer(page, fault, /auth/);
    await button(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText(cause);
    await server.mend();
  }

  const slow = await breakServer(page, 'slow reply', /auth/);
  await field(page, 'E-mail address').press('Enter');
  await field(page, 'E-mail address').press('Enter');
  const code = await stack.nextCode(EMAIL);
  await slow.timeOut();
  await expect(page.getByRole('alert')).toContainText('No reply came in time');
  expect(slow.calls).toEqual(['POST /auth/code']);
  await slow.mend();
  await button(page, 'Send code').click();

  const lossy = await breakServer(page, 'lost reply', /verify/);
  await field(page, 'One-time code').fill(code);
  await expect(page.getByRole('alert')).toContainText('It may be down');
  await lossy.mend();
  await button(page, 'Sign in').click();
  await expect(shown(page, ROLE_QUESTION)).toBeVisible();
  expect(await stack.sql('select from sessions')).toHaveLength(1);
});

test('a code whose tries are used up says so, and a new one is offered', async ({
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/status of 422/);
  const page = await open(null, { path: 'sign-in' });
  await field(page, 'E-mail address').fill(EMAIL);
  await button(page, 'Send code').click();
  const wrong = (await stack.nextCode(EMAIL)) === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 5; tries++) {
    await field(page, 'One-time code').fill(wrong);
    await expect(field(page, 'One-time code')).toBeEmpty();
  }
  await expect(page.getByRole('alert')).toContainText('tries are used up');

  await stack.sql('delete from rate_counts');
  await setPageTime(page, Date.now() + 30_000);
  await button(page, 'Send a new code').click();
  await field(page, 'One-time code').fill(await stack.nextCode(EMAIL));
  await expect(shown(page, ROLE_QUESTION)).toBeVisible();
});

test('a link and a code outlast the app, and the link is not followed for the next account', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer({ email: EMAIL }), await given.shop()];
  const repair = await given.repair({ customer, shop });
  const first = await open(null, { path: `repairs/${repair.id}` });
  await expect(shown(first, 'That link opens once you’re signed in.')).toBeVisible();
  await field(first, 'E-mail address').fill(EMAIL);
  await button(first, 'Send code').click();
  await expect(shown(first, 'Check your e-mail')).toBeVisible();

  const page = await restart(first);
  await field(page, 'One-time code').fill(await stack.nextCode(EMAIL));
  await expect(control(page, 'heading', repair.reference)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await confirmSheet(page, 'Sign out');
  await expectSignedOut(page);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await signIn(page, stack, shop.owner.user.email);
  await expect(page).toHaveURL(/queue$/);
});

test('a session that another device ended says so, and its link waits for that account alone', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/status of 401/);
  const [customer, shop] = [await given.customer({ email: EMAIL }), await given.shop()];
  const repair = await given.repair({ customer, shop });
  const page = await open(null, { path: `repairs/${repair.id}` });
  for (let endings = 0; endings < 2; endings++) {
    await signIn(page, stack, EMAIL);
    await expect(control(page, 'heading', repair.reference)).toBeVisible();
    await customer.send('DELETE', '/me/sessions');
    await expect(page.getByRole('alert')).toContainText('signed out from another of your devices');
  }
  await signIn(page, stack, shop.owner.user.email);
  await expect(page).toHaveURL(/queue$/);
});

test('switching to a business account leads on to setting up a shop', async ({ given, open }) => {
  const page = await open(await given.customer(), { path: 'profile' });
  await button(page, /^Switch to a business account/).click();
  await expect(shown(page, 'What’s your shop called?')).toBeVisible();

  await button(page, 'Profile').click();
  await expect(page).toHaveURL(/profile$/);
  await page.reload();
  await button(page, 'Back').click();
  await expect(shown(page, 'What’s your shop called?')).toBeVisible();
});
