import { testTime } from '../support/clock';
import { expect, test } from '../support/fixtures';

test('the test, its server and its page share the set time', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer);
  await page.reload();

  const times = [
    testTime().getTime(),
    Date.now(),
    Date.parse((await given.repair({ customer, shop })).createdAt),
    await page.evaluate(() => new Date().getTime()),
    Date.now(),
    testTime().getTime() + performance.now(),
  ];
  expect(times).toEqual(times.toSorted((a, b) => a - b));
});
