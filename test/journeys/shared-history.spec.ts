import type { Page as ListPage, Share } from '@mendlane/domain';
import { expect, test } from '../support/fixtures';
import {
  attachPhoto,
  button,
  confirmSheet,
  control,
  download,
  field,
  shown,
} from '../support/steps';
import { expectStored } from '../support/stored';

test('an owner puts a device’s history in order and shares it, and a buyer checks it', async ({
  given,
  open,
  newContext,
  browserErrors,
}) => {
  test.slow();
  const [customer, shop] = await Promise.all([given.customer(), given.shop()]);
  const first = await given.repair({
    customer,
    shop,
    status: 'collected',
    device: { serial: 'PF3K9XQ7' },
  });
  const device = { model: 'X1 Carbon', serial: 'PF3K9XQ1' };
  const { id, deviceId, reference } = await given.repair({
    customer,
    shop,
    status: 'accepted',
    device,
  });
  const moveOn = (move: object) => shop.owner.post(`/repairs/${id}/status`, move);
  await moveOn({ to: 'checked_in', intake: { serial: 'pf3k 9xq7' } });
  const page = await open(customer, { path: `repairs/${id}` });

  await test.step('the mistyped serial is mended, and the double merged', async () => {
    await expect(shown(page, /The shop read pf3k 9xq7 .* you gave PF3K9XQ1/)).toBeVisible();
    await button(page, 'Save the shop’s serial to my device').click();
    await expect(button(page, /Save the shop’s serial/)).toBeHidden();
    await moveOn({ to: 'diagnosing' });
    await moveOn({
      to: 'ready',
      outcome: 'repaired',
      services: ['screen'],
      summary: 'Screen replaced.',
      workDone: 'Reseated the cable too.',
      lines: [{ kind: 'part', description: 'Panel', amountMinor: 8900, origin: 'aftermarket' }],
    });
    await moveOn({ to: 'collected' });
    await expect(shown(page, 'Read-only')).toBeVisible();

    await page.goto(`./devices/${deviceId}`);
    await expect(shown(page, 'Saved more than once')).toBeVisible();
    await button(page, 'Merge devices').click();
    await confirmSheet(page, 'Merge devices');
    await expect(button(page, /ThinkPad X1/)).toBeVisible();
  });

  await test.step('a repair made elsewhere is added, edited and read without the server', async () => {
    await button(page, 'Add a repair made elsewhere').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Choose what was repaired.')).toBeVisible();
    await control(page, 'checkbox', 'Battery').click();
    await attachPhoto(page);
    await confirmSheet(page, 'Save');
    await button(page, 'Edit repair').click();
    await field(page, 'Who repaired it?').fill('A shop in Lisbon');
    await confirmSheet(page, 'Save');
    await expect(shown(page, /A shop in Lisbon/)).toBeVisible();

    await expectStored(page, 'A shop in Lisbon');
    browserErrors.allow(/ERR_|status of 404/);
    await page.route(/\/(added-repairs|photos)/, (route) => route.abort());
    await page.reload();
    await expect(shown(page, /A shop in Lisbon/)).toBeVisible();
    await expect(button(page, /^Photo 1/).locator('img')).toBeVisible();
    await page.unrouteAll();
  });

  await button(page, 'Share history').click();
  await expect(shown(page, 'Screen replaced.')).toBeVisible();
  await expect(shown(page, 'Reseated the cable too.')).toBeHidden();
  await control(page, 'switch', new RegExp(reference)).click();
  await expect(shown(page, 'Reseated the cable too.')).toBeVisible();
  await button(page, 'Make a link').click();
  await expect(control(page, 'img', 'QR code of the link')).toBeVisible();
  const pdf = await download(page, 'Save history as PDF');
  expect(pdf.suggestedFilename()).toMatch(/X1 Carbon.*\.pdf$/);

  const { items } = await customer.get<ListPage<Share>>(`/devices/${deviceId}/shares`);
  const buyer = await (await newContext({ javaScriptEnabled: false })).newPage();
  await buyer.goto(items[0].url);
  await expect(buyer.getByRole('article')).toHaveText([
    /Shop record[^]*Reseated the cable too[^]*Aftermarket part/,
    new RegExp(first.reference),
    /Added by the owner[^]*A shop in Lisbon/,
  ]);
  await field(buyer, 'Type the device’s serial').fill('PF3K-9XQ7');
  await button(buyer, 'Check').click();
  await expect(buyer.getByRole('alert')).toContainText('The serial matches');
  await expect(buyer).toHaveURL(items[0].url);

  await button(page, 'Revoke link').click();
  await expect(shown(page, 'Revoke this link?')).toBeVisible();
  await confirmSheet(page, 'Revoke link');
  await buyer.goto(items[0].url);
  await expect(control(buyer, 'heading', 'This link has ended')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Remove repair').click();
  await confirmSheet(page, 'Remove repair');
  expect(await customer.get('/added-repairs')).toMatchObject({ items: [] });
});
