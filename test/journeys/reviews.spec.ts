import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, field, openTab, shown } from '../support/steps';

test('a review is asked for once, answered by the shop, read by a visitor and removed', async ({
  given,
  open,
  browserErrors,
}) => {
  const [customer, shop] = [await given.customer({ name: 'Maya Chen' }), await given.shop()];
  await given.repair({ customer, shop, status: 'collected', device: { model: 'Yoga 7' } });
  const { id } = await given.repair({ customer, shop, status: 'ready' });
  const page = await open(customer, { path: 'repairs' });
  const request = shown(page, 'How did Copper Trace Repair do?');
  await button(page, 'No thanks').click();
  await expect(request).toBeHidden();

  await shop.owner.post(`/repairs/${id}/status`, { to: 'collected' });
  await control(page, 'radio', '4 stars').click();
  await expect(shown(page, /your first name \(Maya\)/)).toBeVisible();
  await field(page, 'Your review').fill('Quick, and the price they quoted.');
  await page.reload();
  await expect(field(page, 'Your review')).toHaveValue('Quick, and the price they quoted.');
  await expect(control(page, 'radio', '4 stars')).toBeChecked();
  await button(page, 'Post review').click();
  await openTab(page, 'Repairs');
  await expect(shown(page, /^No active repairs/)).toBeVisible();
  await expect(request).toBeHidden();

  const counter = await open(shop.owner, { path: 'shop' });
  const badge = control(counter, 'tab', /^Shop/).getByRole('img');
  await expect(badge).toHaveText('1');
  await button(counter, /^Reviews.*4\.0 out of 5.*1 new review/).click();
  await expect
    .poll(() => shop.owner.get(`/shops/${shop.id}/unread-reviews`))
    .toMatchObject({ items: [] });
  await expect(shown(counter, /^New$/)).toBeVisible();
  await button(counter, 'Reply').click();
  await field(counter, 'Your reply').fill('Thank you, Maya.');
  await shop.owner.put(`/repairs/${id}/review/reply`, { body: 'Cheers.' });
  browserErrors.allow(/409/);
  await button(counter, 'Post reply').click();
  await expect(counter.getByRole('dialog')).toContainText(/Cheers\..*already replied/s);
  await confirmSheet(counter, 'Replace reply');
  await button(counter, 'Report').click();
  await control(counter, 'radio', /private details/).click();
  await confirmSheet(counter, 'Send report');
  await button(counter, 'Withdraw report').click();
  await confirmSheet(counter, 'Withdraw');
  await button(counter, 'Record').click();
  await expect(shown(counter, 'The customer’s review')).toBeVisible();

  const visitor = await open(null, { path: `shops/${shop.id}` });
  await button(visitor, 'All reviews').click();
  await expect(control(visitor, 'img', '1 review gives 4 out of 5')).toBeVisible();
  await control(visitor, 'checkbox', '5 stars').click();
  await expect(shown(visitor, 'No review gives 5 stars')).toBeVisible();
  await control(visitor, 'checkbox', 'All').click();
  await expect(shown(visitor, 'Thank you, Maya.')).toBeVisible();
  await expect(shown(visitor, /Chen/)).toHaveCount(0);

  await openTab(page, 'History');
  await button(page, /ThinkPad/).click();
  await button(page, 'Edit or remove').click();
  await control(page, 'radio', '5 stars').click();
  await button(page, 'Save').click();
  await expect(control(page, 'img', '5 stars')).toBeVisible();
  await button(page, 'Edit or remove').click();
  await button(page, 'Remove review').click();
  await confirmSheet(page, 'Remove');
  await expect(button(page, /^Write a review/)).toBeVisible();
});

test('a warranty is claimed at a shop that has dropped the kind, and at one that is unlisted', async ({
  given,
  open,
  stack,
}) => {
  const customer = await given.customer();
  async function repaired(name: string, model: string) {
    const shop = await given.shop({ name, phone: '+12125550142' });
    const { id } = await given.repair({ customer, shop, status: 'repairing', device: { model } });
    await shop.owner.post(`/repairs/${id}/status`, { to: 'ready', outcome: 'repaired' });
    await shop.owner.post(`/repairs/${id}/status`, { to: 'collected' });
    await shop.owner.patch(`/shops/${shop.id}`, { phone: '+12125550199', deviceKinds: ['tablet'] });
    return shop;
  }
  await repaired('Tablets Only', 'Yoga 7');
  const unlisted = await repaired('Gone Quiet', 'Legion 5');
  await stack.sql('update shops set approved = false where id = $1', [unlisted.id]);

  const page = await open(customer, { path: 'history' });
  await button(page, /Legion 5/).click();
  await expect(shown(page, /555.0199/)).toBeVisible();
  await button(page, 'Report a problem').click();
  await field(page, 'What has gone wrong?').fill('The flicker is back.');
  await confirmSheet(page, 'Add claim');
  await stack.mail.next(unlisted.owner.user.email, ({ text }) => text.includes('flicker is back'));

  await button(page, 'Back').click();
  await button(page, /Yoga 7/).click();
  await button(page, 'Report a problem').click();
  await expect(control(page, 'radio', /Yoga 7/)).toBeChecked();
  await button(page, 'Next').click();
  await field(page, 'Describe the problem').fill('The flicker is back here too.');
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
});
