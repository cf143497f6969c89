import { LIMITS } from '@mendlane/domain';
import { expect, test } from '../support/fixtures';
import { button, enterLaptop, field, shown } from '../support/steps';

const ISSUE = 'It will not charge from either port.';

test.beforeEach(({ browserErrors }) => browserErrors.allow(/422|429/));

test('a booking past the daily limit says so, and keeps its words', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  await given.repair({ customer, shop, status: 'cancelled' });
  await stack.sql('update rate_counts set uses = 1e9');
  const page = await open(customer, { path: `shops/${shop.id}` });
  await enterLaptop(page);
  await field(page, 'Describe the problem').fill(ISSUE);
  await button(page, 'Next').click();
  await button(page, 'Submit').click();

  await expect(shown(page, 'Not sent')).toBeVisible();
  await expect(shown(page, /bookings a day\. Try again in 24 hours\./).first()).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, 'Next').click();
  await expect(field(page, 'Describe the problem')).toHaveValue(ISSUE);
});

test('a message past the repair’s limit says what to do instead', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop });
  await stack.sql(
    `with counted as (update repairs set message_count = $1 returning *)
     insert into messages (id, repair_id, position, kind, body, sender_id, sender_name, sender_role, at)
     select gen_random_uuid(), id, generate_series(1, $1), 'text', 'Any news?', customer_id, 'Maya Chen', 'customer', created_at
     from counted`,
    [LIMITS.messagesPerSide],
  );
  const page = await open(customer, { path: `repairs/${id}` });
  await field(page, 'Message the shop').fill('One more thing');
  await button(page, 'Send').click();
  await expect(shown(page, /at most 500 messages.*call instead/).first()).toBeVisible();
  await expect(shown(page, 'One more thing')).toBeVisible();
});
