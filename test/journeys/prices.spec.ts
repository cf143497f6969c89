import { LIMITS } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { logo } from '../../dev/sample/photos/shops';
import { drawSvg } from '../../dev/sample/photos/upload';
import { expect, test } from '../support/fixtures';
import { FAULT_LOGS } from '../support/server-faults';
import {
  button,
  confirmSheet,
  control,
  downloadText,
  field,
  openTab,
  shown,
} from '../support/steps';

const screenOf = (model: string, fromMinor: number, minutes: number | null = null) => ({
  kind: 'smartphone',
  service: 'screen',
  model,
  fromMinor,
  minutes,
});

async function choose(page: Page, opener: string, mimeType: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).press('Enter');
  await (await chooser).setFiles({ name: 'chosen', mimeType, buffer: Buffer.from(content) });
}

test('an owner builds a price list by hand and from a file, beside a second device', async ({
  given,
  open,
  browserErrors,
  breakServer,
}) => {
  browserErrors.allow(/status of (409|422)/);
  browserErrors.allow(FAULT_LOGS);
  const { id, owner } = await given.shop({ deviceKinds: ['smartphone', 'laptop'] });
  const url = `/shops/${id}/prices`;
  const saved = async () => (await owner.get(url)).items;
  const page = await open(owner, { path: 'shop' });
  await button(page, /^Price list/).click();
  await expect(shown(page, 'No prices yet')).toBeVisible();

  await button(page, 'Add a price').click();
  await field(page, 'Model').fill('iPhone 13');
  await field(page, 'Price from').fill('$119');
  await field(page, 'Minutes').fill('45');
  await button(page, 'Add another').click();
  await field(page, 'Model').fill('Apple iphone13');
  await field(page, 'Price from').fill('179,50');
  await button(page, 'Done').click();
  await expect(shown(page, /^The list already has a price/)).toBeVisible();
  await field(page, 'Model').fill('Pixel 8');
  await confirmSheet(page, 'Done');

  const { mend } = await breakServer(page, 'lost reply', /prices/);
  await button(page, 'Save 2 changes').press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await mend();
  await button(page, 'Save 2 changes').press('Enter');
  await expect(shown(page, 'New')).toHaveCount(0);
  const [iPhone, pixel] = [screenOf('iPhone 13', 11_900, 45), screenOf('Pixel 8', 17_950, 45)];
  expect(await saved()).toEqual([iPhone, pixel]);

  await test.step('typed amounts outlast a reload, and a clash is asked about', async () => {
    await field(page, 'Price of Screen, iPhone 13').fill('129');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Price of Screen, Pixel 8')).toBeFocused();
    await field(page, 'Price of Screen, Pixel 8').fill('18o');
    await page.reload();
    await button(page, 'Save 2 changes').click();
    await expect(shown(page, '1 price needs another look.')).toBeVisible();
    await field(page, 'Price of Screen, Pixel 8').fill('180');

    const theirs = [{ ...pixel, fromMinor: 19_900 }, screenOf('Galaxy S23', 20_900)];
    await owner.put(url, { items: [iPhone, ...theirs] });
    await button(page, 'Save 2 changes').click();
    await control(page, 'radio', /^\$199/).click();
    await confirmSheet(page, 'Save');
    await expect(field(page, 'Price of Screen, Galaxy S23')).toHaveValue('209.00');
    await expect.poll(saved).toEqual([{ ...iPhone, fromMinor: 12_900 }, ...theirs]);
  });

  await test.step('an export goes back in with 2,000 rows, after a preview, and can be undone', async () => {
    const before = await saved();
    const exported = await downloadText(page, 'Export');
    await button(page, 'Import').click();
    await choose(page, 'Choose a file', 'text/csv', `${exported}Phone,Glass,,89,`);
    await expect(shown(page, 'Line 5').locator('..')).toContainText('“Glass” isn’t a service');

    const more = Array.from({ length: LIMITS.prices - 3 }, (_, at) => `Laptop,Screen,T${at},99,`);
    const file = exported.replace('129.00', '139') + more.join('\n');
    await choose(page, 'Choose another file', 'text/csv', file);
    await expect(shown(page, 'Was $129 · 45 min')).toBeVisible();
    expect(await saved()).toEqual(before);
    await confirmSheet(page, 'Apply 1,998 changes');
    await control(page, 'searchbox', 'Search by model or service').fill('t1996 screen');
    await expect(field(page, 'Price of Screen, T1996')).toHaveValue('99.00');
    await button(page, 'Undo').click();
    await expect.poll(saved).toEqual(before);
  });

  await test.step('a new currency hides the prices until they are reviewed', async () => {
    await owner.patch(`/shops/${id}`, { currency: 'JPY' });
    await button(page, 'Back').click();
    await openTab(page, 'Shop');
    await expect(page).toHaveURL(/\/shop$/);
    await page.reload();
    await button(page, 'Review prices').click();
    await button(page, 'Adjust').click();
    await field(page, 'JPY for 1 USD').fill('150');
    await confirmSheet(page, 'Apply');
    expect(await saved()).toEqual([]);
    await button(page, 'Confirm in JPY').press('Enter');
    await expect.poll(saved).toContainEqual(screenOf('iPhone 13', 19_350, 45));
  });
});

test('a visitor sees the page that an owner wrote, books from a price, and keeps it offline', async ({
  given,
  open,
  browserErrors,
  breakServer,
}) => {
  browserErrors.allow(FAULT_LOGS);
  const { id, owner } = await given.shop({
    deviceKinds: ['smartphone', 'laptop'],
    warrantyMonths: 6,
    tax: { label: 'Sales tax', percent: 8.875, included: false },
  });
  const notRepaired = { kind: 'tablet', service: 'screen', fromMinor: 9900 };
  const items = [screenOf('iPhone 13', 11_900, 45), screenOf('Pixel 8', 17_900), notRepaired];
  await owner.put(`/shops/${id}/prices`, { items });

  const editor = await open(owner, { path: 'shop' });
  await button(editor, /^About and photos/).click();
  await field(editor, 'About the shop').fill('Board-level repairs since 2014.');
  await field(editor, 'Website').fill('coppertrace.example');
  await choose(editor, 'Add a logo', 'image/jpeg', await drawSvg(logo(0)));
  await expect(button(editor, 'Remove the logo')).toBeVisible();
  await choose(editor, 'Add a photo', 'image/jpeg', await drawSvg(logo(1)));
  await expect(button(editor, 'Remove photo 1')).toBeVisible();
  await button(editor, 'Save').click();
  await expect(button(editor, /^About and photos.*Board-level/)).toBeVisible();

  const page = await open(null, { path: `shops/${id}` });
  await expect(shown(page, 'Board-level repairs since 2014.')).toBeVisible();
  await expect(button(page, 'Website: coppertrace.example')).toBeVisible();
  await expect(shown(page, 'warranty').locator('..')).toContainText('6 months');
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true })).toHaveCount(2);
  await expect(shown(page, 'Sales tax is extra')).toBeVisible();
  await expect(control(page, 'checkbox', 'Tablets')).toBeHidden();
  await expect(button(page, /^Screen.*iPhone 13 · 45 min.*from \$119/)).toBeVisible();

  await button(page, 'See all 2 prices').click();
  const pixel = button(page, /^Screen.*Pixel 8.*from \$179/);
  await expect(pixel).toBeVisible();
  const address = page.url();
  await breakServer(page, 'absent');
  // Saved shops are read after all earlier writes, so the reload below cuts none of them short.
  await button(page, 'Back').press('Enter');
  await expect(button(page, 'Book repair')).toBeVisible();
  await button(page, 'Back').press('Enter');
  await control(page, 'checkbox', 'Open now').press('Space');
  await expect(shown(page, /Shops saved/)).toBeVisible();
  await page.goto(address);
  await pixel.click();
  await expect(field(page, 'Model')).toHaveValue('Pixel 8');
});
