import { addDaysToDate, dateInZone, type Shop } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { breakServer, FAULT_LOGS } from '../support/server-faults';
import { button, confirmSheet, control, field, shown } from '../support/steps';

const question = (page: Page) =>
  page.getByRole('dialog', { name: 'Also changed on another device' });

async function keep(page: Page, value: RegExp) {
  await question(page).getByRole('radio', { name: value }).click();
  await question(page).getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.beforeEach(({ browserErrors }) => {
  browserErrors.allow(FAULT_LOGS);
  browserErrors.allow(/status of 409/);
});

test('a profile keeps what another device saves, however the server behaves', async ({
  given,
  open,
}) => {
  const maya = await given.customer();
  const page = await open(maya, { path: 'profile' });

  for (const [turn, fault] of (['slow', 'failing', 'absent', 'lost reply'] as const).entries()) {
    const [name, phone] = [`Maya ${fault}`, `+1212555014${turn}`];
    await field(page, 'Your name').fill(name);
    const server = await breakServer(page, fault, /^PATCH/);
    await button(page, 'Save').click();
    await expect.poll(() => server.calls).toHaveLength(1);
    await maya.patch('/me', { phone });
    if (fault !== 'slow') await expect(button(page, 'Save')).toBeEnabled();
    await server.mend();
    if (fault !== 'slow') await button(page, 'Save').click();

    await expect(button(page, 'Save')).toBeHidden();
    await expect(field(page, /^Phone/)).toHaveValue(`+1 212 555 014${turn}`);
    expect(await maya.get('/me')).toMatchObject({ name, phone });
  }

  await field(page, 'Your name').fill('Maya Ito');
  await maya.patch('/me', { name: 'Maya Chen-Ito' });
  await page.reload();
  await expect(shown(page, /They aren’t saved yet/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(question(page)).toContainText('Maya Chen-Ito');
  expect(await maya.get('/me')).toMatchObject({ name: 'Maya Chen-Ito' });
  await keep(page, /Maya Ito/);
  await expect.poll(() => maya.get('/me')).toMatchObject({ name: 'Maya Ito' });
});

test('closures from two devices are merged, and one that both changed is asked about', async ({
  given,
  open,
}) => {
  const closure = (days: number, reason: string) => {
    const day = addDaysToDate(dateInZone(new Date(), 'America/New_York'), days);
    return { from: day, to: day, reason };
  };
  const { id, owner } = await given.shop({ closures: [closure(3, 'Training')] });
  const page = await open(owner, { path: 'shop' });
  await button(page, /Closures/).click();
  await button(page, /Training/).click();
  await field(page, 'Reason').fill('Stocktaking');
  await confirmSheet(page, 'Done');
  await button(page, 'Add a closure').click();
  await page.getByLabel('First day').fill(closure(5, '').from);
  await field(page, 'Reason').fill('Wedding');
  await confirmSheet(page, 'Done');

  await owner.patch(`/shops/${id}`, { closures: [closure(3, 'Painting'), closure(9, 'Holiday')] });
  await button(page, 'Save').click();
  await expect(question(page).getByRole('radio')).toHaveText([/Painting/, /Stocktaking/]);
  await keep(page, /Painting/);
  await expect(button(page, /3 closures planned/)).toBeVisible();
  expect((await owner.get<Shop>(`/shops/${id}`)).closures).toEqual([
    closure(3, 'Painting'),
    closure(5, 'Wedding'),
    closure(9, 'Holiday'),
  ]);
});

test('a new phone number does not move a shop back to its old address', async ({ given, open }) => {
  const { id, owner } = await given.shop();
  const page = await open(owner, { path: 'shop' });
  await button(page, /Address and phone/).click();
  await field(page, 'Shop phone').fill('212 555 0142');
  const moved = await owner.patch<Shop>(`/shops/${id}`, {
    addressText: '5 S Wabash Ave, Chicago, IL 60603',
  });
  await button(page, 'Save').click();
  await expect(button(page, /Wabash/)).toBeVisible();
  expect(await owner.get(`/shops/${id}`)).toEqual({ ...moved, phone: '+12125550142' });
});

test('neither an edit nor a waiting booking puts back a device’s old details', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { deviceId } = await given.repair({ customer, shop, status: 'cancelled' });
  const path = `devices/${deviceId}`;
  const page = await open(customer, { path });
  await button(page, 'Edit').click();
  await field(page, 'Model').fill('ThinkPad T14');
  await customer.patch(`/${path}`, { model: 'ThinkPad T16', serial: 'PF3ZK81D' });
  await button(page, 'Save').click();
  await keep(page, /T14/);
  await expect(shown(page, 'Lenovo ThinkPad T14').first()).toBeVisible();
  await expect(shown(page, 'Laptop · Serial PF3ZK81D')).toBeVisible();

  await page.goto(`./shops/${shop.id}/book`);
  await control(page, 'radio', /T14/).click();
  await button(page, 'Next').click();
  await field(page, 'Describe the problem').fill('The fan rattles when it is warm.');
  await button(page, 'Next').click();
  const server = await breakServer(page, 'absent', /^POST \/repairs$/);
  await button(page, 'Submit').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await customer.patch(`/${path}`, { serial: 'PF3ZK82E' });
  await server.mend();
  await expect(shown(page, 'Request sent')).toBeVisible();
  expect(await customer.get('/devices')).toMatchObject({ items: [{ serial: 'PF3ZK82E' }] });
});
