import type { Repair } from '@mendlane/domain';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { WITH_MOTION } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, shown } from '../support/steps';

const plain = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 4, background } });

const takePortrait = async () => ({
  name: 'on-its-side.jpg',
  mimeType: 'image/jpeg',
  buffer: await plain(6000, 4500, 'teal').withMetadata({ orientation: 6 }).jpeg().toBuffer(),
});
const SCREENSHOT = {
  name: 'screenshot.png',
  mimeType: 'image/png',
  buffer: await plain(640, 480, 'transparent').png().toBuffer(),
};
const NOTES = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Not a photo.') };

const topDialog = (page: Page) => page.getByRole('dialog').last();

async function attach(page: Page, files: (typeof NOTES)[]) {
  const chooser = page.waitForEvent('filechooser');
  await topDialog(page).getByRole('button', { name: 'Add a photo' }).click();
  await (await chooser).setFiles(files);
}

async function expectPixels(image: Locator, width: number, height: number) {
  await expect(image).toHaveJSProperty('naturalWidth', width);
  await expect(image).toHaveJSProperty('naturalHeight', height);
}

const storedPhotos = (page: Page) =>
  page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(opened.map((shelf) => shelf.keys()))).flat().length;
  });

test('intake photos reach the record upright and resized, and leave with the session', async ({
  given,
  open,
  browserErrors,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'accepted' });

  await test.step('staff attach them, and are told of files that are no photos', async () => {
    const staff = await open(shop.owner, { path: `repairs/${id}` });
    await button(staff, 'Check in').click();
    await attach(staff, [NOTES]);
    await expect(shown(staff, /can’t be read as a photo/)).toBeVisible();
    const portrait = await takePortrait();
    await attach(staff, [portrait, { ...portrait, buffer: NOTES.buffer }, SCREENSHOT]);
    await expect(shown(staff, '2 of 4')).toBeVisible();
    await expect(shown(staff, /can’t be read as a photo/)).toBeVisible();
    await confirmSheet(staff, 'Check in');
    for (const to of ['diagnosing', 'repairing', 'ready', 'collected']) {
      await shop.owner.post<Repair>(`/repairs/${id}/status`, { to });
    }
  });

  const page = await open(customer, { path: `repairs/${id}` });
  const viewed = (name: string) => topDialog(page).getByRole('img', { name }).last();

  await test.step('the customer pages through them', async () => {
    await button(page, 'Photo 1 of 2').click();
    await expectPixels(viewed('Photo 1 of 2'), 1200, 1600);
    await page.keyboard.press('ArrowRight');
    await expectPixels(viewed('Photo 2 of 2'), 640, 480);
  });

  await test.step('they show again without being fetched', async () => {
    await page.route('**/photos/*', (route) => route.abort());
    await page.reload();
    await button(page, 'Photo 1 of 2').click();
    await expectPixels(viewed('Photo 1 of 2'), 1200, 1600);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('signing out removes them', async () => {
    browserErrors.allow(/status of 401/);
    expect(await storedPhotos(page)).toBeGreaterThan(0);
    await page.goto('./profile');
    await button(page, 'Sign out').click();
    await confirmSheet(page, 'Sign out');
    await expect.poll(() => storedPhotos(page)).toBe(0);
  });
});

test('the viewer zooms by button, key, double tap and pinch', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'accepted' });
  const page = await open(shop.owner, { path: `repairs/${id}`, hasTouch: true, ...WITH_MOTION });
  await button(page, 'Check in').click();
  await attach(page, [SCREENSHOT]);
  await button(page, 'Photo 1 of 1').click();

  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });
  const expectWidth = (width: number) =>
    expect.poll(async () => (await photo.boundingBox())?.width).toBeCloseTo(width, 0);

  await button(page, 'Zoom in').click();
  await expectWidth(780);
  await page.keyboard.press('-');
  await expectWidth(390);
  await page.mouse.dblclick(195, 420);
  await expectWidth(975);

  const touch = await page.context().newCDPSession(page);
  const fingers = (gap: number) => [-gap, gap].map((offset) => ({ x: 195 + offset, y: 420 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
  for (let gap = 30; gap < 180; gap += 10) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(shown(page, '400%')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(photo).toBeHidden();
  await expect(shown(page, '1 of 4')).toBeVisible();
});
