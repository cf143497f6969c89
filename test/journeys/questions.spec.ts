import type { Repair } from '@mendlane/domain';
import { expect, test } from '../support/fixtures';
import { breakServer, FAULT_LOGS } from '../support/server-faults';
import { button, confirmSheet, control, field, shown } from '../support/steps';

const ASKS = 'The shop needs your answer';
const QUESTION = { to: 'info_needed', note: 'Has it been near any liquid?' };

test.beforeEach(({ browserErrors }) => {
  browserErrors.allow(FAULT_LOGS);
  browserErrors.allow(/status of 409/);
});

for (const fault of ['slow', 'failing', 'absent'] as const) {
  test(`a message held up by a server that is ${fault} answers no later question`, async ({
    given,
    open,
  }) => {
    const [customer, shop] = [await given.customer(), await given.shop()];
    const { id } = await given.repair({ customer, shop, status: 'diagnosing' });
    const page = await open(customer, { path: `repairs/${id}` });
    const server = await breakServer(page, fault, /^POST .*messages$/);
    await field(page, 'Message the shop').fill('Any news?');
    await button(page, 'Send').click();
    await expect.poll(() => server.calls.length).toBeGreaterThan(0);

    await shop.owner.post(`/repairs/${id}/status`, QUESTION);
    await server.mend();
    await expect(shown(page, 'Sent')).toBeVisible();
    expect((await customer.get<Repair>(`/repairs/${id}`)).awaitingReply).toBe(true);
    await expect(shown(page, ASKS)).toBeVisible();

    await field(page, 'Message the shop').fill('No, never.');
    await button(page, 'Send').click();
    await expect(shown(page, 'Thanks for your answer')).toBeVisible();
  });
}

test('an approval leaves another question open, and one that Ready overtakes says so', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'diagnosing' });
  const act = (path: string, body: object) => shop.owner.post(`/repairs/${id}/${path}`, body);
  await act('estimate', { estimateMinor: 8900 });
  await act('status', QUESTION);
  const page = await open(customer, { path: `repairs/${id}` });
  await button(page, 'Approve').click();
  await expect(shown(page, '$89.00 estimate approved')).toBeVisible();
  await expect(shown(page, ASKS)).toBeVisible();

  await act('messages', { id: crypto.randomUUID(), kind: 'recorded_answer', body: 'No.' });
  await act('status', { to: 'repairing', estimateMinor: 12_000 });
  const server = await breakServer(page, 'slow', /answer$/);
  await button(page, 'Approve').click();
  await expect.poll(() => server.calls).toHaveLength(1);
  await act('status', { to: 'ready' });
  await server.mend();
  await expect(shown(page, '$120.00 estimate lapsed unanswered')).toBeVisible();
  await expect(shown(page, /can no longer be answered/)).toBeVisible();
  await expect(button(page, 'Approve')).toBeHidden();
});

test('staff take back a decision, and the customer is asked again', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'diagnosing' });
  const path = `repairs/${id}`;
  await shop.owner.post(`/${path}/status`, { ...QUESTION, estimateMinor: 8900 });
  await shop.owner.post(`/${path}/estimate/answer`, { decision: 'approved', amountMinor: 8900 });
  const [staff, page] = [await open(shop.owner, { path }), await open(customer, { path })];
  await expect(shown(page, '$89.00 estimate approved')).toBeVisible();

  await button(staff, 'Take back this decision').click();
  const server = await breakServer(staff, 'failing', /withdraw$/);
  await button(staff, 'Take it back').click();
  await expect(staff.getByRole('dialog').getByRole('alert')).toBeVisible();
  await server.mend();
  await confirmSheet(staff, 'Take it back');
  await expect(shown(staff, 'Waiting for the customer')).toBeVisible();

  await expect(control(page, 'list', 'Timeline')).toContainText('Decision taken back');
  await button(page, 'Approve').click();
  await expect(shown(staff, '$89.00 estimate approved')).toBeVisible();
  await expect(button(staff, 'Take back this decision')).toBeHidden();
});
