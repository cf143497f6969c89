import { readFile } from 'node:fs/promises';
import { LANGUAGE_NAMES, LANGUAGES } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, download, field, goOffline, shown } from '../support/steps';
import { labelsIn } from '../support/words';

const geolocation = { latitude: 40.7282, longitude: -73.9857 };
const viewport = { width: 320, height: 640 };
const startingWith = (text: string) => new RegExp(`^${text.replace(/[()?.+]/g, '\\$&')}`);

for (const locale of LANGUAGES.filter((code) => code !== 'en')) {
  test(`a repair runs from search to receipt in ${locale}`, async ({ given, open }, testInfo) => {
    const t = await labelsIn(locale);
    const keep = (page: Page, name: string) =>
      page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
    const person = await given.customer();
    const shop = await given.shop({
      name: 'Copper Trace',
      lat: 40.73,
      lng: -73.98,
      language: locale,
    });
    const items = [{ kind: 'smartphone', service: 'screen', model: 'iPhone 13', fromMinor: 8900 }];
    await shop.owner.put(`/shops/${shop.id}/prices`, { items });

    const customer = await open(person, { locale, viewport, geolocation, path: 'shops' });
    const search = control(customer, 'searchbox', t('shops.search.label'));
    await search.fill(`iphone 13 ${t('services.screen')}`);
    await expect(customer.locator('html')).toHaveAttribute('lang', locale);
    const need = t('need.name', { device: 'iPhone 13', service: t('services.screen') });
    await button(customer, startingWith(need)).click();
    const card = button(customer, /Copper Trace.*89/).last();
    await expect(card).toBeVisible();
    await keep(customer, '1-search');
    await card.click();
    await button(customer, t('shop.book')).click();
    await button(customer, 'Apple').click();
    await button(customer, t('common.next')).click();
    await expect(control(customer, 'checkbox', t('faults.screen.label'))).toBeChecked();
    await button(customer, t('common.next')).click();
    await button(customer, t('booking.review.submit')).click();
    await expect(control(customer, 'list', t('repair.timeline'))).toContainText(
      t('status.submitted'),
    );
    await keep(customer, '2-booked');

    const path = `/repairs/${customer.url().match(/[\da-f-]{36}/)[0]}`;
    await shop.owner.post(`${path}/estimate`, { estimateMinor: 8900 });
    await person.post(`${path}/estimate/answer`, { decision: 'approved', amountMinor: 8900 });
    const staff = await open(shop.owner, { locale, viewport, path });
    for (const status of [
      'accepted',
      'checked_in',
      'diagnosing',
      'repairing',
      'ready',
      'collected',
    ]) {
      const label = t(`moves.to.${status}`);
      await button(staff, label).click();
      if (['diagnosing', 'repairing'].includes(status)) continue;
      if (status === 'accepted') {
        for (const list of ['days', 'times']) {
          await control(staff, 'radiogroup', t(`slots.${list}`))
            .getByRole('radio')
            .nth(2)
            .click();
        }
      }
      await staff
        .getByRole('dialog')
        .getByRole('button', { name: label, exact: true })
        .click({ trial: true });
      await keep(staff, `3-${status}`);
      await confirmSheet(staff, label);
    }

    await expect(shown(customer, t('record.readOnly'))).toBeVisible();
    await keep(customer, '4-record');
    const receipt = await download(customer, t('receipt.save'));
    const file = testInfo.outputPath('5-receipt.pdf');
    await receipt.saveAs(file);
    const pdf = await getDocumentProxy(new Uint8Array(await readFile(file)));
    expect((await extractText(pdf, { mergePages: true })).text).toContain(t('billRows.total'));
  });
}

test('a chosen language alone is loaded, decides the mail, and starts offline', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/net::ERR_/);
  const t = await labelsIn('de');
  const person = await given.customer();
  const page = await open(person, { path: 'profile', serviceWorkers: 'allow' });
  const keptLanguages = () =>
    page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const kept = await Promise.all(stores.map((store) => store.keys()));
      return kept.flat().filter(({ url }) => url.includes('/translation-')).length;
    });

  await button(page, /^Language/).click();
  await control(page, 'radio', LANGUAGE_NAMES.de).click();
  await expect(button(page, startingWith(t('languages.title')))).toBeVisible();
  await expect.poll(async () => (await person.get('/me')).locale).toBe('de');
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'))
    .toBe('activated');
  await expect.poll(keptLanguages).toBe(1);

  await goOffline(page);
  await page.reload();
  await expect(button(page, startingWith(t('languages.title')))).toBeVisible();
});

test('an input method neither searches nor sends in mid-composition', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop });
  const page = await open(customer, { geolocation, path: 'shops' });
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 3, selectionEnd: 3 });
  const searches: string[] = [];
  page.on('request', (request) =>
    searches.push(...new URL(request.url()).searchParams.getAll('q')),
  );

  await control(page, 'searchbox', /./).click();
  await compose('がめん');
  await expect(control(page, 'searchbox', /./)).toHaveValue('がめん');
  await expect(button(page, 'Clear search')).toBeHidden();
  await page.keyboard.insertText('画面');
  await expect.poll(() => searches).toEqual(['画面']);

  await page.goto(`./repairs/${id}`);
  const message = field(page, 'Message the shop');
  await message.click();
  await compose('がめん');
  await message.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await page.keyboard.insertText('画面');
  // Safari's order: the composition has ended before its Enter arrives.
  await message.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await page.keyboard.insertText('です');
  await page.keyboard.press('Enter');
  await expect(control(page, 'list', 'Messages').getByRole('listitem')).toHaveText([/画面です/]);
});
