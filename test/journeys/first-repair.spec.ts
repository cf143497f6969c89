import { expect, test } from '../support/fixtures';
import {
  bookLaptop,
  button,
  chooseRole,
  confirmSheet,
  control,
  field,
  makeMove,
  openTab,
  shown,
  signIn,
} from '../support/steps';

test('a new shop and a new customer take a repair from sign-up to its record', async ({
  open,
  stack,
  browserErrors,
}) => {
  const staff = await open();
  const customer = await open(null, { geolocation: { latitude: 40.7282, longitude: -73.9857 } });

  await test.step('a business signs up and is approved by SQL', async () => {
    await signIn(staff, stack, 'sam@example.com');
    await chooseRole(staff, 'business', 'Sam Reyes');
    await field(staff, 'Shop name').fill('Solder & Sons');
    await button(staff, 'Next').click();
    await control(staff, 'checkbox', 'Laptops').click();
    await button(staff, 'Next').click();
    await button(staff, 'Every day').click();
    await button(staff, 'Next').click();
    await field(staff, 'Address').fill('82 E 10th St, New York, NY 10003');
    await button(staff, 'Create shop').click();
    await expect(shown(staff, 'Pending approval')).toBeVisible();
    await stack.sql('update shops set approved = true');
  });

  await test.step('a customer signs up, finds it and books', async () => {
    await signIn(customer, stack, ' Ada@Example.com ');
    await chooseRole(customer, 'customer', 'Ada Okafor');
    await button(customer, /Solder & Sons 0\.\d mi/).click();
    await bookLaptop(customer, 'It will not charge since a small tea spill.');
  });

  await test.step('the shop accepts, checks in and repairs', async () => {
    await button(staff, /Dell XPS 13/).click();
    await button(staff, 'Accept').click();
    await control(staff, 'radiogroup', 'Day').getByRole('radio').nth(2).click();
    await control(staff, 'radio', '10:30 AM').click();
    await confirmSheet(staff, 'Accept');
    await expect(control(customer, 'list', 'Timeline')).toContainText(/Accepted.*10:30\sAM/);

    await makeMove(staff, 'Check in');
    await makeMove(staff, 'Diagnose');
    await makeMove(staff, 'Start repair', { 'Note for the customer': 'Replacing the port.' });
    await button(staff, 'Mark ready').click();
    await control(staff, 'radio', 'Repaired').click();
    await confirmSheet(staff, 'Mark ready');
  });

  await test.step('the customer collects with their code', async () => {
    const code = await shown(customer, /^\d \d \d \d$/).innerText();
    await makeMove(staff, 'Mark collected', { 'Pickup code': code });
    await expect(shown(customer, 'Read-only')).toBeVisible();
  });

  await test.step('the record is in History on another device, after a restart', async () => {
    browserErrors.allow(/ERR_|status of 503/);
    await stack.restartServer();
    const laptop = await open();
    await signIn(laptop, stack, 'ada@example.com');
    await openTab(laptop, 'History');
    await button(laptop, /Dell XPS 13.*Collected/).click();
    await expect(shown(laptop, 'It will not charge since a small tea spill.')).toBeVisible();
    await expect(control(laptop, 'list', 'Timeline').getByRole('listitem')).toHaveText([
      /^Collected/,
      /^Ready/,
      /^Repairing.*Replacing the port/,
      /^Diagnosing/,
      /^Checked in/,
      /^Accepted/,
      /^Submitted/,
    ]);
    await expect(laptop.getByRole('textbox')).toHaveCount(0);
  });
});
