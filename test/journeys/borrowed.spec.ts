import type { Page } from '@playwright/test';
import { BEFORE_START } from '../support/browser';
import { expect, test } from '../support/fixtures';
import {
  attachPhoto,
  button,
  confirmSheet,
  control,
  enterEmailAndCode,
  enterLaptop,
  expectSignedOut,
  field,
  shown,
} from '../support/steps';
import { onComputer } from '../support/stored';

const ISSUE = 'It will not charge from either port.';
const choice = (page: Page) => page.getByRole('switch', { name: 'This isn’t my computer' });

test('a booking on a borrowed computer outlasts reloads, and nothing outlasts the tab', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_FAILED/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(null, { path: `shops/${shop.id}` });
  const cacheable: string[] = [];
  page.on('response', (response) => {
    const personal = response.request().headers().authorization;
    if (personal && response.headers()['cache-control'] !== 'no-store')
      cacheable.push(response.url());
  });
  let warnings = 0;
  page.on('dialog', (dialog) => {
    warnings += 1;
    void dialog.accept();
  });

  await enterLaptop(page);
  await field(page, 'Describe the problem').fill(ISSUE);
  await attachPhoto(page);
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  for (const storage of ['sessionStorage', 'localStorage', 'sessionStorage']) {
    await choice(page).click();
    await expect
      .poll(() => page.evaluate(`${storage}['mendlane.settings'] ?? ''`))
      .toContain(ISSUE);
  }
  await field(page, 'E-mail address').fill(customer.user.email);
  await button(page, 'Send code').click();
  await expect(page).toHaveURL(/sign-in\/code$/);
  await page.reload();
  await field(page, 'One-time code').fill(await stack.nextCode(customer.user.email));
  await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
  expect(await stack.sql('select cardinality(photo_paths) as photos from repairs')).toEqual([
    { photos: 1 },
  ]);
  expect(await customer.get('/me/sessions')).toMatchObject({ items: [{}, { borrowed: true }] });

  await test.step('only something unsent brings a warning', async () => {
    warnings = 0;
    await page.reload();
    expect(warnings).toBe(0);
    await page.route('**/messages', (route) => route.abort());
    await field(page, 'Message the shop').fill('Not sent yet');
    await button(page, 'Send').click();
    await expect(shown(page, 'Pending')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'Pending')).toBeVisible();
    expect(warnings).toBe(1);
  });

  await test.step('the next person finds nothing, even in the same tab', async () => {
    await page.goto(BEFORE_START);
    const left = await onComputer(page);
    const traces = [customer.user.id, customer.user.email, ISSUE, 'Not sent yet', shop.id, '.jpg'];
    expect(traces.filter((trace) => left.includes(trace))).toEqual([]);
    expect(cacheable).toEqual([]);
    await page.evaluate(`sessionStorage['mendlane.left-at'] -= 5000`);
    await page.goto('./');
    await expectSignedOut(page);
    expect(await page.evaluate('JSON.stringify(sessionStorage)')).not.toContain(customer.user.id);
  });
});

test('a guest comes and goes, and the computer’s own user loses nothing', async ({
  given,
  open,
  stack,
}) => {
  const [customer, guest, shop] = [
    await given.customer(),
    await given.customer(),
    await given.shop(),
  ];
  const { id } = await given.repair({ customer, shop });
  const page = await open(customer, { path: `repairs/${id}` });
  await field(page, 'Message the shop').fill('Half written');
  await expect
    .poll(() => page.evaluate('localStorage["mendlane.settings"]'))
    .toContain('Half written');
  await page.goto('./profile');
  await button(page, /^Let someone else sign in/).click();
  await expect(choice(page)).toBeChecked();
  const before = await onComputer(page);

  await enterEmailAndCode(page, stack, guest.user.email);
  await button(page, 'Profile').click();
  await expect(shown(page, 'Borrowed computer')).toBeVisible();
  await button(page, 'Sign out').click();
  await confirmSheet(page, 'Sign out');
  await button(page, 'Sign in').click();
  await expect.poll(() => stack.sql('select from sessions where borrowed')).toEqual([]);
  expect((await onComputer(page)) === before).toBe(true);

  await choice(page).click();
  await expect(button(page, 'Profile')).toBeVisible();
  await page.goto(`./repairs/${id}`);
  await expect(field(page, 'Message the shop')).toHaveValue('Half written');
});
