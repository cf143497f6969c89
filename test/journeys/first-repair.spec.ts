import { WITH_MOTION } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { button, chooseRole, control, field, shown, signIn } from '../support/steps';
import { expectRecordInHistory, takeRepairToPickup } from '../support/whole-repair';

test('a new shop and a new customer take a repair from sign-up to its record', async ({
  open,
  stack,
  browserErrors,
}) => {
  const staff = await open(null, WITH_MOTION);
  const customer = await open(null, {
    geolocation: { latitude: 40.7282, longitude: -73.9857 },
    ...WITH_MOTION,
  });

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
    await button(staff, 'Next').click();
    await button(staff, 'Create shop').click();
    await expect(shown(staff, 'Pending approval')).toBeVisible();
    await stack.sql('update shops set approved = true');
  });

  await test.step('a customer signs up and finds it', async () => {
    await signIn(customer, stack, ' Ada@Example.com ');
    await chooseRole(customer, 'customer', 'Ada Okafor');
    await button(customer, /Solder & Sons about 0\.\d mi/).click();
  });

  await takeRepairToPickup({ customer, staff });

  await test.step('the record is in History on another device, after a restart', async () => {
    browserErrors.allow(/ERR_|status of 503/);
    await stack.restartServer();
    const laptop = await open();
    await signIn(laptop, stack, 'ada@example.com');
    await expectRecordInHistory(laptop);
  });
});
