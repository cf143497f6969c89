import { randomUUID } from 'node:crypto';
import type { Message, Page as Paged, Repair } from '@mendlane/domain';
import type { Person } from '../../dev/accounts';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, openTab, shown } from '../support/steps';

const write = (who: Person, id: string, body: string, list = 'messages') =>
  who.post(`/repairs/${id}/${list}`, { id: randomUUID(), body });
const unreadOf = async (who: Person, id: string) =>
  (await who.get<Repair>(`/repairs/${id}`)).unread;
const receipts = async (who: Person, id: string) =>
  (await who.get<Paged<Message>>(`/repairs/${id}/messages`)).items.map(
    ({ readAt }) => readAt !== null,
  );

test('what arrives out of sight is pointed to, and is read only once it is in view', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'diagnosing' });
  const page = await open(customer, { path: `repairs/${id}` });
  await expect.poll(() => unreadOf(customer, id)).toBe(0);

  await write(shop.owner, id, 'It is the cable.');
  await expect(button(page, 'New message')).toBeVisible();
  expect(await receipts(shop.owner, id)).toEqual([false]);
  await button(page, 'New message').click();
  await expect(shown(page, 'It is the cable.')).toBeInViewport();
  await expect.poll(() => receipts(shop.owner, id)).toEqual([true]);

  await write(shop.owner, id, 'We have one in stock.');
  await expect(shown(page, 'We have one in stock.')).toBeInViewport();
  await shop.owner.post(`/repairs/${id}/status`, { to: 'info_needed', note: 'Shall we fit it?' });
  await expect(button(page, 'New update')).toBeVisible();
  await button(page, 'New update').click();
  await expect.poll(() => receipts(shop.owner, id)).toEqual([true, true, true]);
  await expect(button(page, /New (message|update)/)).toHaveCount(0);
});

test('a message under a sheet is not read, and a colleague’s reading clears its sign', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'repairing' });
  const colleague = await given.technician(shop);
  const page = await open(shop.owner, { path: `repairs/${id}` });
  await write(customer, id, 'Any news?');
  await expect(button(page, 'New message')).toBeVisible();
  await colleague.post(`/repairs/${id}/read`, { events: 0, messages: 1 });
  await expect(button(page, 'New message')).toHaveCount(0);

  await page.setViewportSize({ width: 390, height: 2400 });
  await button(page, 'Ask for info').click();
  await write(customer, id, 'I am away on Friday.');
  await expect(page.getByText('I am away on Friday.')).toBeInViewport();
  await button(page, 'Not now').click({ trial: true });
  expect(await receipts(customer, id)).toEqual([true, false]);
  await confirmSheet(page, 'Not now');
  await expect.poll(() => receipts(customer, id)).toEqual([true, true]);
});

test('an addendum that was seen is marked once a failing, absent or slow server is back', async ({
  given,
  open,
  breakServer,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'collected' });
  const page = await open(customer, {
    path: `repairs/${id}`,
    viewport: { width: 320, height: 568 },
  });
  await expect.poll(() => unreadOf(customer, id)).toBe(0);

  for (const fault of ['failing', 'absent', 'slow'] as const) {
    const server = await breakServer(page, fault, /read$/);
    await shown(page, 'Read-only').scrollIntoViewIfNeeded();
    await write(shop.owner, id, 'The hinge was tightened too.', 'addenda');
    await button(page, 'New addendum').click();
    await expect.poll(() => server.calls).not.toEqual([]);
    await expect(button(page, 'New addendum')).toHaveCount(0);
    if (fault === 'slow') await server.timeOut();
    await server.mend();
    await expect.poll(() => unreadOf(customer, id)).toBe(0);
  }
});

test('a request that was accepted from the Queue is read, but not its message', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop });
  await write(customer, id, 'Can I come early?');
  await given.repair({ customer, shop, status: 'accepted' });
  const page = await open(shop.owner);
  await button(page, 'Accept').click();
  await control(page, 'radiogroup', 'Day').getByRole('radio').nth(2).click();
  await control(page, 'radio', /^1:30\sAM/)
    .first()
    .click();
  await confirmSheet(page, 'Accept');
  await openTab(page, 'In progress');
  await expect(control(page, 'checkbox', /^All\D+2/)).toBeVisible();
  await expect(control(page, 'checkbox', /^Unread\D+1/)).toBeVisible();
  expect(await unreadOf(shop.owner, id)).toBe(1);
});
