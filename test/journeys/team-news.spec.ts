import { expect, test } from '../support/fixtures';
import { button, field, openTab, repairsHaveArrived, shown } from '../support/steps';

const CHECK = 'Check the shop’s name and phone';

test('a new owner is told in the open app, and checks the name and phone', async ({
  given,
  open,
  breakServer,
}) => {
  const shop = await given.shop({ name: 'Okafor Repair', phone: '+1 212 555 0142' });
  const heir = await given.technician(shop);
  const [page, founder] = [await open(heir), await open(shop.owner, { path: 'shop' })];
  await expect(button(founder, /^Opening hours/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();
  await Promise.all([page, founder].map(repairsHaveArrived));

  await shop.owner.post(`/shops/${shop.id}/owner`, { userId: heir.user.id });
  await shown(page, 'You’re now the owner').click();
  await expect(shown(page, CHECK)).toBeVisible();
  await expect(button(founder, /^Opening hours/)).toBeHidden();

  await button(page, /Change the name/).click();
  await field(page, 'Shop name').fill('Ninth Street Repair');
  await button(page, 'Save').click();
  await expect(button(page, /Ninth Street Repair.*Change the name/)).toBeVisible();

  const failing = await breakServer(page, 'failing', /^DELETE/);
  await button(page, 'Both are right').click();
  await expect(shown(page, CHECK).locator('../../..').getByRole('alert')).toBeVisible();
  await failing.mend();
  const slow = await breakServer(page, 'slow', /^DELETE/);
  await button(page, 'Both are right').click();
  await expect(button(page, 'Both are right')).toBeDisabled();
  await slow.mend();
  await expect(shown(page, CHECK)).toBeHidden();
});

test('the owner hears of a join at once, and of a leave once the server is back', async ({
  given,
  open,
  breakServer,
}) => {
  const shop = await given.shop();
  const [counter, phone] = [await open(shop.owner), await open(shop.owner, { path: 'shop' })];
  const shopTab = counter.getByRole('tab', { name: 'Shop' });
  await expect(shopTab).toBeVisible();
  await Promise.all([counter, phone].map(repairsHaveArrived));
  const priya = await given.technician(shop);
  await expect(shopTab).toContainText('1');
  await button(phone, 'Dismiss: Priya Nair has joined').click();
  await expect(shopTab).not.toContainText('1');

  const absent = await breakServer(counter, 'absent');
  await expect.poll(() => absent.calls).toContain('GET /repairs');
  await priya.post('/me/deletion');
  await absent.mend();
  await openTab(counter, 'Shop');
  await expect(button(counter, 'Dismiss: Priya Nair has left')).toBeVisible();
});
