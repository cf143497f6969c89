import { DAY_MS, LIMITS, ZONE_RULES_HEADER, zoneRules, type Repair } from '@mendlane/domain';
import { readHours } from '../../dev/sample/shops/hours';
import { BEFORE_START } from '../support/browser';
import { expect, test } from '../support/fixtures';
import {
  button,
  chooseRole,
  confirmSheet,
  control,
  enterLaptop,
  field,
  shown,
} from '../support/steps';

const inRupiah = (minor: number) =>
  (minor / 100).toLocaleString('en', { minimumFractionDigits: 2 });

const inArabicDigits = (text: string) =>
  text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));

test('an address with an umlaut signs in with a code in Arabic digits', async ({ open, stack }) => {
  const page = await open(null, { path: 'sign-in' });
  await field(page, 'E-mail address').fill('Kunde@Müller.example');
  await button(page, 'Send code').click();
  await expect(shown(page, /kunde@müller\.example/)).toBeVisible();
  const code = await stack.nextCode('kunde@müller.example');
  await field(page, 'One-time code').fill(inArabicDigits(code));
  await chooseRole(page, 'customer', 'Jörg Müller');
  await button(page, 'Profile').click();
  await expect(shown(page, 'kunde@müller.example')).toBeVisible();
});

test('slots follow the server’s zone rules, and not the browser’s or the app’s', async ({
  given,
  open,
}) => {
  const hours = readHours('mon-sun 09:00-17:00');
  const shop = await given.shop({ timezone: 'America/Vancouver', hours });
  const customer = await given.customer();
  const page = await open(customer, { path: BEFORE_START, timezoneId: 'America/Vancouver' });
  const stale = {
    version: '2025c',
    zones: [
      { names: ['America/Vancouver'], changes: [], offsets: ['-08:00'] },
      ...zoneRules().zones,
    ],
  };
  await page.evaluate(
    (rules) => localStorage.setItem('mendlane.zone-rules', rules),
    JSON.stringify(stale),
  );
  const fetched = page.waitForResponse('**/time-zones');
  await page.goto(`shops/${shop.id}`);
  expect((await fetched).headers()[ZONE_RULES_HEADER]).toBe(zoneRules().version);

  await enterLaptop(page);
  await field(page, 'Describe the problem').fill('It will not charge from either port.');
  const date = new Date(Date.now() + 5 * DAY_MS).toISOString().slice(0, 10);
  await button(page, 'Pick a date').click();
  await page.getByLabel('Jump to a day').fill(date);
  await control(page, 'radio', /^9:00\sAM/).click();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  expect(await customer.get('/repairs')).toMatchObject({
    items: [{ preferredSlot: `${date}T16:00:00.000Z` }],
  });
});

test('the largest bill in rupiah goes from its field to the record', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop({ currency: 'IDR' })];
  const { id } = await given.repair({ customer, shop, status: 'repairing' });
  const board = LIMITS.amountMinor - 2_500_000_01;
  const page = await open(shop.owner, { path: `repairs/${id}` });
  await button(page, 'Mark ready').click();
  await control(page, 'radio', 'Repaired').click();
  await button(page, 'Add a part').click();
  await field(page, 'Line 1 description').fill('Logic board and display');
  await field(page, 'Line 1 amount').fill(inRupiah(board));
  await button(page, 'Add a part').click();
  await field(page, 'Line 2 description').fill('Battery');
  await field(page, 'Line 2 amount').fill(inArabicDigits('2500000٫01'));
  await confirmSheet(page, 'Mark ready');
  const record = await shop.owner.post<Repair>(`/repairs/${id}/status`, { to: 'collected' });
  expect(record.totalMinor).toBe(LIMITS.amountMinor);

  const history = await open(customer, { path: 'history' });
  await expect(shown(history, `IDR ${inRupiah(LIMITS.amountMinor)}`)).toHaveCount(2);
  await button(history, /ThinkPad X1/)
    .last()
    .click();
  await expect(shown(history, `IDR ${inRupiah(board)}`)).toBeVisible();
});
