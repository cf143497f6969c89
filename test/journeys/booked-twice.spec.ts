import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { breakServer, FAULT_LOGS } from '../support/server-faults';
import {
  button,
  confirmSheet,
  control,
  enterLaptop,
  field,
  goOffline,
  shown,
} from '../support/steps';

const [FIRST, EDITED] = ['It will not charge.', 'It will not charge from the left port.'];
const BOOKINGS = /^POST \/repairs$/;
const device = { brand: 'Dell', model: 'XPS 13' };

test.beforeEach(({ browserErrors }) => {
  browserErrors.allow(FAULT_LOGS);
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED|status of 4(09|22)/);
});

async function submit(page: Page, issue: string) {
  await field(page, 'Describe the problem').fill(issue);
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
}

async function edit(page: Page) {
  await button(page, 'Edit').click();
  await button(page, 'Next').click();
  await expect(field(page, 'Describe the problem')).toHaveValue(FIRST);
  await submit(page, EDITED);
}

for (const fault of ['offline', 'failing', 'absent'] as const) {
  test(`a pending booking is edited and arrives once: ${fault}`, async ({ given, open, stack }) => {
    const [customer, shop] = [await given.customer(), await given.shop()];
    const page = await open(customer, { path: `shops/${shop.id}` });
    await enterLaptop(page);
    const server = fault === 'offline' ? null : await breakServer(page, fault, BOOKINGS);
    if (!server) await goOffline(page);
    await submit(page, FIRST);
    await expect(shown(page, 'Pending')).toBeVisible();
    await edit(page);
    await expect(shown(page, 'Pending')).toBeVisible();

    await (server ? server.mend() : page.context().setOffline(false));
    await page.reload();
    await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
    expect(await stack.sql('select issue, message_count from repairs')).toEqual([
      { issue: EDITED, message_count: 0 },
    ]);
  });
}

test('an edit that a slow first version overtakes reaches the shop as a message', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: `shops/${shop.id}` });
  await enterLaptop(page);
  const server = await breakServer(page, 'slow', BOOKINGS);
  await submit(page, FIRST);
  await button(page, 'Edit').click();
  await button(page, 'Next').click();
  await server.mend();
  await expect.poll(() => stack.sql('select id from repairs')).toHaveLength(1);
  await submit(page, EDITED);

  await expect(shown(page, 'Sent')).toBeVisible();
  expect(await stack.sql('select issue from repairs')).toEqual([{ issue: FIRST }]);
  expect(await stack.sql('select body from messages')).toEqual([
    { body: `I’ve changed my request:\n${EDITED}` },
  ]);
});

test('a second booking of a device shows the first, and asks', async ({ given, open, stack }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: `shops/${shop.id}` });
  const server = await breakServer(page, 'failing', BOOKINGS);
  await enterLaptop(page);
  await submit(page, FIRST);
  await expect(shown(page, 'Pending')).toBeVisible();

  await page.goto(`./shops/${shop.id}`);
  await enterLaptop(page);
  await submit(page, 'The hinge is loose as well.');
  await expect(page.getByRole('dialog')).toContainText(/already booked.*Dell XPS 13.*Pending/);
  await confirmSheet(page, 'Book anyway');
  await expect(shown(page, 'Your request')).toBeVisible();
  await server.mend();
  await page.reload();
  await expect.poll(() => stack.sql('select id from repairs')).toHaveLength(2);
});

test('a booking that another device overtakes is held back once, and shows that one', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: `shops/${shop.id}` });
  await enterLaptop(page);
  await goOffline(page);
  await submit(page, FIRST);
  await expect(shown(page, 'Pending')).toBeVisible();
  await given.repair({ customer, shop, device, status: 'accepted' });
  await page.context().setOffline(false);

  await expect(shown(page, 'This device already has an open repair.')).toBeVisible();
  await expect(button(page, /Dell XPS 13/)).toContainText('Accepted');
  await edit(page);
  await expect(page.getByRole('dialog')).toContainText(/already booked.*Accepted/);
  await shop.owner.patch(`/shops/${shop.id}`, { deviceKinds: ['tablet'] });
  await confirmSheet(page, 'Book anyway');
  await expect(shown(page, 'This shop doesn’t repair that kind of device.')).toBeVisible();

  await page.goto('./repairs');
  await expect(button(page, /Dell XPS 13/)).toHaveText([/Not sent/, /Accepted/]);
  expect(await stack.sql('select id from repairs')).toHaveLength(1);
});
