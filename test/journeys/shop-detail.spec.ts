import { addDaysToDate, dateInZone } from '@mendlane/domain';
import { readHours } from '../../dev/sample/shops/hours';
import { expect, test } from '../support/fixtures';
import { button, control, shown } from '../support/steps';

const inDays = (days: number) => addDaysToDate(dateInZone(new Date(), 'America/New_York'), days);

test('shows distance, today, coming closures and a turnaround measured from five repairs on', async ({
  given,
  open,
}) => {
  const shop = await given.shop({
    phone: '212 555 0142',
    turnaroundDays: 3,
    turnaroundNote: 'Screens take an hour.',
    closures: [
      { from: inDays(-9), to: inDays(-7), reason: 'Flooded' },
      { from: inDays(20), to: inDays(22), reason: 'Stocktaking' },
    ],
  });
  const customer = await given.customer();
  const collect = () => given.repair({ customer, shop, status: 'collected' });
  for (let count = 0; count < 4; count++) await collect();

  const page = await open(customer, {
    path: `shops/${shop.id}`,
    geolocation: { latitude: 40.7282, longitude: -73.9857 },
  });
  await expect(shown(page, '0.2 mi from you')).toBeVisible();
  await expect(shown(page, /· today$/)).toHaveCount(1);
  await expect(shown(page, 'Stocktaking')).toBeVisible();
  await expect(shown(page, 'Flooded')).toBeHidden();
  await expect(shown(page, 'Usually done in 3 days')).toBeVisible();
  await expect(shown(page, 'Screens take an hour.')).toBeVisible();
  await expect(control(page, 'group', 'Map of Copper Trace Repair')).toBeVisible();
  await expect(button(page, 'Call')).toBeVisible();

  await collect();
  await page.reload();
  await expect(shown(page, 'on past repairs').locator('..')).toContainText('Same day');
  await expect(shown(page, '5 repairs completed through Mendlane')).toBeVisible();
});

test('Share copies a link that opens the shop for someone new', async ({ given, open, stack }) => {
  const shop = await given.shop();
  const page = await open(await given.customer(), {
    path: `shops/${shop.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  // Chromium has a share sheet on some systems only.
  await page.evaluate('delete Navigator.prototype.share');
  await button(page, 'Share').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate<string>('navigator.clipboard.readText()');
  expect(link).toBe(`${stack.origin}/app/shops/${shop.id}`);

  const friend = await open(null, { path: link.replace(`${stack.origin}/app/`, '') });
  await expect(control(friend, 'heading', 'Copper Trace Repair')).toBeVisible();
  await expect(button(friend, 'Book repair')).toBeVisible();
});

test('shows the next drop-off and the week with its closures, in the shop’s time', async ({
  given,
  open,
}) => {
  const shop = await given.shop({
    hours: readHours('mon-sun 09:00-17:00'),
    closures: [{ from: inDays(-1), to: inDays(2), reason: 'Refit' }],
  });
  const path = `shops/${shop.id}`;
  const page = await open(await given.customer(), { path, timezoneId: 'Europe/Berlin' });
  await expect(shown(page, 'Closed · Refit')).toHaveCount(3);
  await expect(shown(page, /^9\sAM – 5\sPM$/)).toHaveCount(4);
  await expect(shown(page, /^Opens \w+ 9\sAM shop time$/)).toBeVisible();
  await expect(shown(page, /^Next drop-off/).locator('..')).toContainText(/9:00\sAM shop time/);
  await expect(shown(page, /^Shop time \(New York\)/)).toBeVisible();
});
