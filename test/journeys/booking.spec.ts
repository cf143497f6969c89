import { DAY_MS, type Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { pictureOf } from '../support/drawing';
import { expect, test } from '../support/fixtures';
import { setPageTime } from '../support/page-time';
import { button, confirmSheet, control, enterLaptop, field, shown } from '../support/steps';

const repairPath = (page: Page) => new URL(page.url()).pathname.replace('/app', '');

async function submit(page: Page) {
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
}

async function bookAtSecondBoot(page: Page, issue: string) {
  await button(page, /Second Boot/)
    .last()
    .click();
  await button(page, 'Book repair').click();
  await button(page, 'Next').click();
  await expect(field(page, 'Describe the problem')).toHaveValue(issue);
  await submit(page);
}

test('a booking is filled in from suggestions and the calendar', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: `shops/${shop.id}/book`, reducedMotion: 'reduce' });
  await control(page, 'radio', 'Console').click();
  await field(page, 'Brand').fill('nin');
  await expect(button(page, 'Sony')).toBeHidden();
  await button(page, 'Nintendo').click();
  await field(page, 'Model').fill('Switch');
  await button(page, 'Next').click();

  await field(page, 'Describe the problem').fill('Since Monday.');
  for (const fault of ['No picture', 'Stick drift', 'No picture'])
    await control(page, 'checkbox', fault).click();
  await button(page, 'Pick a date').click();
  const date = new Date(Date.now() + 10 * DAY_MS).toISOString().slice(0, 10);
  await page.getByLabel('Jump to a day').fill(date);
  await control(page, 'radio', /^10:30\sAM/).click();
  await submit(page);

  expect(await page.getByTestId('confetti').count()).toBe(0);
  await expect(shown(page, 'Never send a passcode')).toBeVisible();
  expect(await customer.get(repairPath(page))).toMatchObject({
    device: { kind: 'console', brand: 'Nintendo' },
    issue: 'Since Monday.\nA control stick drifts.',
    preferredSlot: expect.stringContaining(date),
  });
});

test('a declined request goes to another shop with its device, issue and photo', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const other = await given.shop({ name: 'Second Boot' });
  const page = await open(customer, { path: `shops/${shop.id}` });
  await enterLaptop(page);
  await field(page, 'Describe the problem').fill('The hinge has snapped.');
  const buffer = await pictureOf(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'hinge.png', mimeType: 'image/png', buffer });
  await expect(shown(page, '1 of 4')).toBeVisible();
  await submit(page);

  const first = await shop.owner.post<Repair>(`${repairPath(page)}/status`, {
    to: 'declined',
    declineReason: 'We can’t get the part.',
  });
  await button(page, 'Try another shop').click();
  await bookAtSecondBoot(page, first.issue);

  expect(await other.owner.get(repairPath(page))).toMatchObject({
    deviceId: first.deviceId,
    photoPaths: [expect.any(String)],
  });
});

test('an unanswered request is cancelled before another shop is tried', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  await given.shop({ name: 'Second Boot' });
  const { issue } = await given.repair({ customer, shop });
  const page = await open(customer, { path: 'repairs' });
  await expect(shown(page, 'Waiting for the shop')).toBeVisible();

  await setPageTime(page, Date.now() + 2 * DAY_MS);
  await page.reload();
  await shown(page, 'Try another shop').click();
  await button(page, 'Try another shop').click();
  await confirmSheet(page, 'Cancel request');
  await bookAtSecondBoot(page, issue);

  expect(await stack.sql('select status from repairs order by created_at')).toEqual([
    { status: 'cancelled' },
    { status: 'submitted' },
  ]);
});
