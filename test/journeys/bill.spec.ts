import { randomUUID } from 'node:crypto';
import { DAY_MS, listSlots, type Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, countTaps, field, shown } from '../support/steps';

const sheetOf = (page: Page) => page.getByRole('dialog');
const inSheet = (page: Page, name: string) =>
  sheetOf(page).getByRole('button', { name, exact: true });

async function fillLine(page: Page, line: number, description: string, amount: string) {
  await field(page, `Line ${line} description`).fill(description);
  await field(page, `Line ${line} amount`).fill(amount);
}

test('accept to collected and paid takes nine taps, through every status', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const [preferredSlot] = listSlots(shop, new Date(Date.now() + DAY_MS));
  const path = `/repairs/${(await given.repair({ customer, shop, preferredSlot })).id}`;
  await shop.owner.post(`${path}/estimate`, { estimateMinor: 8900 });
  await customer.post(`${path}/estimate/answer`, { decision: 'approved', amountMinor: 8900 });
  const page = await open(shop.owner, { path });
  const taps = await countTaps(page);

  await button(page, 'Accept').click();
  await confirmSheet(page, 'Accept');
  await button(page, 'Check in').click();
  await confirmSheet(page, 'Check in and diagnose');
  await button(page, 'Start repair').click();
  await expect(button(page, 'Start repair')).toBeHidden();
  await button(page, 'Mark ready').click();
  await confirmSheet(page, 'Mark ready');
  await button(page, 'Mark collected').click();
  await expect(field(page, 'Pickup code')).toBeFocused();
  await page.keyboard.type((await customer.get<Repair>(path)).pickupCode);
  await confirmSheet(page, 'Mark collected');

  await expect(shown(page, 'Paid in full')).toBeVisible();
  expect(taps()).toBe(9);
  const { events, ...record } = await customer.get<Repair>(path);
  expect(record).toMatchObject({
    outcome: 'repaired',
    totalMinor: 8900,
    paidMinor: 8900,
    receiptNumber: 1,
    pickupCodeChecked: true,
  });
  expect(events.filter(({ kind }) => kind === 'move').map(({ to }) => to)).toEqual(
    'submitted accepted checked_in diagnosing repairing ready collected'.split(' '),
  );
});

test('two colleagues bill a repair, put their slips right and hand it back', async ({
  given,
  open,
  breakServer,
  browserErrors,
}) => {
  browserErrors.allow(/status of (409|422)/);
  const [maya, shop] = [await given.customer(), await given.shop()];
  const priya = await given.technician(shop);
  const path = `/repairs/${(await given.repair({ customer: maya, shop, status: 'repairing' })).id}`;
  await priya.post(`${path}/estimate`, { estimateMinor: 12956 });
  await maya.post(`${path}/estimate/answer`, { decision: 'approved', amountMinor: 12956 });
  const page = await open(shop.owner, { path: 'shop' });

  await test.step('the owner sets the tax', async () => {
    await button(page, /^Tax/).click();
    await control(page, 'radio', /^Added on top/).click();
    await button(page, 'Save').click();
    await expect(shown(page, /^Name the tax/)).toBeVisible();
    await field(page, 'Name of the tax').fill('Sales tax');
    await field(page, 'Rate (%)').fill('8,875');
    await field(page, 'Tax number').fill('12-3456789');
    await button(page, 'Save').click();
    await expect(button(page, /Sales tax 8\.875%/)).toBeVisible();
  });

  await test.step('a mistyped deposit is replaced', async () => {
    await page.goto(`.${path}`);
    for (const amount of ['500', '50']) {
      await button(page, 'Note a payment').click();
      await field(page, 'Amount (USD)').fill(amount);
      await confirmSheet(page, 'Note payment');
    }
    await button(page, 'Remove a mistaken entry').click();
    await control(page, 'radio', /^\$500\.00/).click();
    await confirmSheet(page, 'Remove it');
  });

  await test.step('both correct the check-in', async () => {
    await button(page, /^Correct the check-in/).click();
    await field(page, 'Condition').fill('Worn keys');
    await priya.patch(`${path}/intake`, { condition: 'Dented lid' });
    await inSheet(page, 'Save correction').click();
    await expect(field(page, 'Condition')).toHaveValue('Dented lid, Worn keys');
    await confirmSheet(page, 'Save correction');
  });

  await test.step('both mark it ready, in a sheet that stays up', async () => {
    await button(page, 'Mark ready').click();
    await expect(field(page, 'Line 1 amount')).toHaveValue('119.00');
    await fillLine(page, 1, 'Fitting', '400');
    await field(page, 'Work done').fill('Fitted and sealed.');
    await field(page, 'Shown to future owners').fill('Screen replaced.');
    const sheet = await sheetOf(page).elementHandle();
    const lines = [{ kind: 'part', description: 'Screen', amountMinor: 8900 }];
    await priya.post(`${path}/status`, {
      to: 'ready',
      outcome: 'repaired',
      workDone: 'New screen.',
      lines,
    });

    await expect(shown(page, 'Priya Nair got there first')).toBeVisible();
    await button(page, 'Add mine').click();
    await control(page, 'checkbox', 'Aftermarket').click();
    await expect(sheetOf(page)).toContainText('$402.84 more than the approved estimate');
    expect(await sheet?.evaluate((element) => element.isConnected)).toBe(true);
    await confirmSheet(page, 'Save correction');
  });

  await test.step('the bill is corrected at the counter', async () => {
    await button(page, 'Mark collected').click();
    await button(page, 'Edit the bill').click();
    await field(page, 'Line 2 amount').fill('40');
    await button(page, 'Add a discount').click();
    await field(page, 'Discount (USD)').fill('10');
    await button(page, 'Save correction').click();
    await expect(sheetOf(page)).toContainText(/To take now\s*\$79\.56/);

    const customer = await open(maya, { path });
    await expect(customer.getByRole('main')).toContainText(/To pay at pickup\s*\$79\.56/);
    await expect(control(customer, 'list', 'Timeline')).toContainText(
      'Total: was $532.40, now $129.56',
    );
  });

  await test.step('neither a wrong code nor a lost reply doubles the payment', async () => {
    await priya.post(`${path}/payments`, { id: randomUUID(), amountMinor: 956, method: 'card' });
    await expect(sheetOf(page)).toContainText(/To take now\s*\$70\.00/);
    const { pickupCode = '' } = await maya.get<Repair>(path);
    await control(page, 'checkbox', 'Cash').click();
    await field(page, 'Pickup code').fill(pickupCode === '0000' ? '1111' : '0000');
    await inSheet(page, 'Mark collected').click();
    await expect(shown(page, /^Nothing is noted yet/)).toBeVisible();

    const lost = await breakServer(page, 'lost reply');
    await field(page, 'Pickup code').fill(pickupCode);
    await inSheet(page, 'Mark collected').click();
    await expect.poll(() => lost.calls).toContain(`POST ${path}/status`);
    await lost.mend();
    await expect(sheetOf(page)).toBeHidden();
    await expect(shown(page, 'Receipt no. 1')).toBeVisible();
  });

  expect(await maya.get(path)).toMatchObject({
    intake: { condition: 'Dented lid, Worn keys' },
    workDone: 'New screen.\nFitted and sealed.',
    summary: 'Screen replaced.',
    lines: [{ amountMinor: 8900, origin: 'aftermarket' }, { amountMinor: 4000 }],
    payments: [{ amountMinor: 5000 }, { amountMinor: 956 }, { amountMinor: 7000, method: 'cash' }],
    dueMinor: 0,
    taxNumber: '12-3456789',
  });
});
