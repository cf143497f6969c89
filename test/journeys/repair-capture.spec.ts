import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, field, makeMove, openTab, shown } from '../support/steps';

test('what staff note at check-in and at ready reaches the customer', async ({ given, open }) => {
  const [maya, shop] = await Promise.all([given.customer(), given.shop()]);
  const device = { serial: 'PF-0001' };
  const { id } = await given.repair({ customer: maya, shop, status: 'accepted', device });
  const staff = await open(shop.owner, { path: 'shop' });
  const customer = await open(maya, { path: `repairs/${id}` });

  await button(staff, /Warranty/).click();
  await control(staff, 'checkbox', '6 months').click();
  await button(staff, 'Save').click();
  await expect(button(staff, /Warranty 6 months/)).toBeVisible();

  await openTab(staff, 'In progress');
  await button(staff, /ThinkPad/).click();
  await button(staff, 'Check in').click();
  await expect(field(staff, 'Serial number')).toHaveValue('PF-0001');
  await field(staff, 'Serial number').fill('PF-0007');
  await field(staff, 'Condition').fill('Worn keys');
  for (const phrase of ['Scratches', 'Cable', 'Charger', 'Cable']) {
    await control(staff, 'checkbox', phrase).click();
  }
  await confirmSheet(staff, 'Check in');
  for (const noted of ['PF-0007', 'Worn keys, Scratches', 'Charger']) {
    await expect(shown(customer, noted)).toBeVisible();
  }

  await makeMove(staff, 'Diagnose', { 'Price estimate (USD)': '89' });
  await button(customer, 'Approve').click();
  await expect(shown(staff, '$89.00 estimate approved')).toBeVisible();

  await button(staff, 'Mark ready').click();
  await control(staff, 'radio', 'Repaired').click();
  await field(staff, 'Work done').fill('Replaced the display cable.');
  await button(staff, 'Remove line 1').click();
  await button(staff, 'Add a part').click();
  await field(staff, 'Line 1 description').fill('Display cable');
  await field(staff, 'Line 1 amount').fill('49.90');
  await button(staff, 'Add labour').click();
  await field(staff, 'Line 2 description').fill('Fitting');
  await field(staff, 'Line 2 amount').fill('45');
  await expect(shown(staff, '$5.90 more than the approved estimate')).toBeVisible();
  await confirmSheet(staff, 'Mark ready');

  await expect(customer.getByRole('main')).toContainText(/To pay at pickup\s*\$94\.90/);
  await expect(shown(customer, '6-month warranty from pickup')).toBeVisible();
});

test('each new estimate needs a new answer', async ({ given, open }) => {
  const [maya, shop] = await Promise.all([given.customer(), given.shop()]);
  const { id } = await given.repair({ customer: maya, shop, status: 'diagnosing' });
  const staff = await open(shop.owner, { path: `repairs/${id}` });
  const customer = await open(maya, { path: 'repairs' });

  await makeMove(staff, 'Ask for info', {
    'Your question': 'The display cable is worn. Shall we replace it?',
    'Price estimate (USD)': '120',
  });
  await expect(shown(customer, 'Needs you')).toBeVisible();
  await button(customer, /Review estimate/).click();
  await expect(shown(customer, 'The shop needs your answer')).toBeVisible();
  await button(customer, 'Decline').click();
  await confirmSheet(customer, 'Decline');
  await expect(shown(staff, '$120.00 estimate declined')).toBeVisible();

  await button(customer, 'Approve it after all').click();
  await expect(shown(staff, '$120.00 estimate approved')).toBeVisible();

  await makeMove(staff, 'Diagnose', { 'Price estimate (USD)': '89' });
  await button(customer, 'Approve').click();
  await button(customer, /earlier updates/).click();
  await expect(control(customer, 'list', 'Timeline')).toContainText(
    /Estimate approved.*\$89\.00.*Estimate declined.*\$120\.00/,
  );
  await expect(button(customer, 'Approve')).toBeHidden();
});
