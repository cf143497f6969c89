import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  listSlots,
  type Page as Listed,
  type Repair,
  type Status,
} from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { close, enter, mend, openJob, startReturn, startWalkIn } from '../support/counter';
import { expect, test } from '../support/fixtures';
import {
  button,
  confirmSheet,
  control,
  downloadText,
  field,
  makeMove,
  openTab,
  shown,
  type Name,
} from '../support/steps';

const AT_THE_COUNTER = { viewport: { width: 1280, height: 800 }, path: 'queue' };

const downloadRows = async (page: Page, label: Name) =>
  parse<Record<string, string>>(await downloadText(page, label), { bom: true, columns: true });

test('two staff run a morning of twelve mixed jobs, and its report adds up', async ({
  given,
  open,
  breakServer,
}) => {
  test.slow();
  const [customer, shop] = await Promise.all([given.customer(), given.shop({ warrantyDays: 90 })]);
  const priya = await given.technician(shop);
  const [preferredSlot] = listSlots(shop, new Date(Date.now() + HOUR_MS));
  async function booked(model: string, status: Status, estimateMinor?: number) {
    const { id } = await given.repair({ customer, shop, status, preferredSlot, device: { model } });
    if (estimateMinor) {
      await priya.post(`/repairs/${id}/estimate`, { estimateMinor });
      const answer = { decision: 'approved', amountMinor: estimateMinor };
      await customer.post(`/repairs/${id}/estimate/answer`, answer);
    }
    return `/repairs/${id}`;
  }
  const [owner, tech] = [await open(shop.owner, AT_THE_COUNTER), await open(priya, AT_THE_COUNTER)];

  await test.step('1: booked online, and $120 paid by card', async () => {
    await booked('Yoga 7', 'submitted', 12_000);
    await openJob(owner, 'Yoga 7', 'Queue');
    await makeMove(owner, 'Accept');
    await openJob(tech, 'Yoga 7');
    await makeMove(tech, 'Check in');
    await mend(tech);
    await close(tech, 'Mark collected', 'Card');
  });

  await test.step('2: declined', async () => {
    await booked('Legion 5', 'submitted');
    await openJob(owner, 'Legion 5', 'Queue');
    await close(owner, 'Decline', 'No parts');
  });

  await test.step('3: a no-show, with the sentence reworded', async () => {
    await booked('IdeaPad 3', 'accepted');
    await openJob(owner, 'IdeaPad 3');
    await button(owner, 'Cancel booking').click();
    await control(owner, 'checkbox', 'No-show').click();
    await field(owner, 'Reason').fill('Sorry we missed you.');
    await confirmSheet(owner, 'Cancel booking');
  });

  await test.step('4: a walk-in leaves $20 in cash, and pays $69.50 by card', async () => {
    await startWalkIn(owner, 'Omar Farouk', 'Pixel 6', 'Weak battery', '89.50');
    await field(owner, 'Deposit taken').fill('20');
    await control(owner, 'checkbox', 'Cash').click();
    await enter(owner);
    await openJob(tech, 'Pixel 6');
    await mend(tech);
    await close(owner, 'Mark collected', 'Card');
  });

  await test.step('5: it comes back under warranty, for nothing', async () => {
    await startReturn(tech, 'Omar Farouk', 'Weak battery');
    await control(tech, 'checkbox', /Back under warranty/).click();
    await enter(tech);
    await mend(tech);
    await close(tech, 'Mark collected');
  });

  await test.step('6: the first customer returns, and pays $60 in cash', async () => {
    await startReturn(owner, 'Maya Chen', 'Keyboard');
    await field(owner, 'Estimate').fill('60');
    await enter(owner);
    await mend(owner);
    await close(owner, 'Mark collected', 'Cash');
  });

  await test.step('7: one that is assigned to the owner goes home with $75 unpaid', async () => {
    await startWalkIn(tech, 'Lena Fischer', 'Pixel 7', 'Cracked screen', '75');
    await enter(tech);
    await button(tech, 'Unassigned').click();
    await control(tech, 'radio', /^Daniel Okafor/).click();
    await expect(button(tech, 'Daniel Okafor')).toBeVisible();
    await mend(tech);
    await close(tech, 'Mark collected', 'Not paid yet');
  });

  await test.step('8: a caller books a later drop-off', async () => {
    await startWalkIn(owner, 'Ravi Menon', 'Pixel 8', 'Won’t charge', '45');
    await control(owner, 'checkbox', 'Dropping off later').click();
    await control(owner, 'radio', /^[A-Z][a-z]+day/)
      .last()
      .click();
    await control(owner, 'radio', /^9:30\sAM/).click();
    await enter(owner, 'Book the drop-off');
  });

  const pay = (path: string, amountMinor: number, rest?: object) =>
    priya.post(`${path}/payments`, { id: randomUUID(), amountMinor, method: 'card', ...rest });

  await test.step('9: the shop gives back a $30 deposit, and cancels', async () => {
    const path = await booked('Slim 5', 'accepted');
    await pay(path, 3000);
    await pay(path, 3000, { refund: true });
    await openJob(tech, 'Slim 5');
    await close(tech, 'Cancel booking', 'We can’t take it');
  });

  await test.step('10: a customer cancels, and leaves $15', async () => {
    const path = await booked('Flex 5', 'accepted');
    await pay(path, 1500, { method: 'transfer' });
    await customer.post(`${path}/status`, { to: 'cancelled' });
  });

  await test.step('11: one stays on the bench, with $500 corrected to $50', async () => {
    await booked('ThinkBook 14', 'repairing');
    await openJob(tech, 'ThinkBook 14');
    for (const amount of ['500', '50']) {
      await button(tech, 'Note a payment').click();
      await field(tech, 'Amount (USD)').fill(amount);
      await confirmSheet(tech, 'Note payment');
    }
    await button(tech, 'Remove a mistaken entry').click();
    await control(tech, 'radio', /^\$500\.00/).click();
    await confirmSheet(tech, 'Remove it');
  });

  const report = owner.getByRole('main');

  await test.step('12: $200 is paid by card while the owner has the report open', async () => {
    await booked('Duet 3', 'repairing', 20_000);
    await openJob(tech, 'Duet 3');
    await makeMove(tech, 'Mark ready');
    await openTab(owner, 'Shop');
    await button(owner, /^Reports/).click();
    await button(owner, 'Choose a period').click();
    await control(owner, 'checkbox', 'Last 12 months').click();
    await expect(shown(owner, /waiting for pickup have another \$200\.00/)).toBeVisible();
    await close(tech, 'Mark collected', 'Card');
  });

  await test.step('the report adds up, for the owner alone', async () => {
    for (const [label, value] of Object.entries({
      Taken: '$534.50',
      Card: '$439.50',
      Cash: '$80.00',
      Transfer: '$15.00',
      'already taken off': '$30.00',
      'repairs still open': '$50.00',
      'Cancelled repairs closed with ': '$15.00',
      Billed: '$544.50',
      'Still due on those bills': '$75.00',
      'Booked online': '6was 0',
      'Walk-ins': '4was 0',
      Collected: '6was 0',
      'No-shows': '1was 0',
      'Other cancellations': '2was 0',
      Declined: '1was 0',
      'Back under warranty': '1was 0',
    })) {
      await expect(report).toContainText(label + value);
    }
    for (const bar of ['Battery: 2', 'Laptop: 3', 'Priya Nair: 4', 'Daniel Okafor: 2']) {
      await expect(control(owner, 'img', bar)).toBeVisible();
    }
    await openTab(tech, 'Shop');
    await expect(button(tech, /^(Records|Reports)/)).toHaveText([/Records/]);
    expect((await priya.get<Listed<Repair>>('/repairs')).items).toHaveLength(2);
  });

  await test.step('its file agrees with the records’', async () => {
    const figures = await downloadRows(owner, 'Export as CSV');
    const figure = (name: string) => Number(figures.find((row) => row.Figure === name)?.Value);
    await button(owner, /^Records/).click();
    const records = await downloadRows(owner, /^Export all/);
    const sum = (column: string) => records.reduce((all, row) => all + Number(row[column]), 0);
    expect([records.length, sum('Paid'), sum('Total'), sum('Due')]).toEqual([
      figure('Booked online') + figure('Walk-ins'),
      figure('Taken') - figure('Taken for repairs still open'),
      figure('Billed'),
      figure('Still due'),
    ]);
  });

  await test.step('it can still be read after a restart with no connection', async () => {
    await breakServer(owner, 'absent');
    await owner.goto('shop/reports');
    await expect(shown(owner, /^These figures were saved/)).toBeVisible();
    await expect(report).toContainText('Taken$534.50');
  });
});
