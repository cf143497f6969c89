import { LIMITS } from '@mendlane/domain';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { fetchPhoto, uploaded } from '../support/photos';
import { openPricedShop, price } from '../support/prices';
import { say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
const statusOf = async (url: string) => (await server.app.inject({ url })).statusCode;

async function openPage() {
  const shop = await openPricedShop(server);
  const change = (body: object) => shop.staff.patch(`/shops/${shop.shopId}`, body);
  const sent = { logoPath: await uploaded(shop.staff), photoPaths: [await uploaded(shop.staff)] };
  const { logoPath, photoPaths } = (await change({ ...sent, about: 'Ask for Sam.' })).body;
  return { ...shop, change, sent, logoPath, photoPath: photoPaths[0] };
}

test('a website is stored as a web address, and nothing else is', async () => {
  const { change } = await openPage();
  for (const [website, stored] of [
    [' fix.example/prices?a=1 ', 'https://fix.example/prices?a=1'],
    ['HTTP://www.fix.example', 'http://www.fix.example'],
    ['lötpunkt.example', 'https://lötpunkt.example'],
    ['', null],
  ]) {
    expect((await change({ website })).body.website).toBe(stored);
  }
  for (const website of ['javascript:alert(1)', 'fix', 'sam@fix.example', 'ftp://fix.example']) {
    expect(await change({ website })).toMatchObject(refusal(422, 'invalid', 'website'));
  }
});

test('pictures are public only while the shop is approved', async () => {
  const { logoPath, photoPath, approve, staff, customer } = await openPage();
  expect(await statusOf(`${logoPath}?size=thumbnail`)).toBe(200);
  expect(await statusOf(photoPath)).toBe(200);

  await approve(false);
  expect(await statusOf(photoPath)).toBe(404);
  expect((await fetchPhoto(server, customer, photoPath)).statusCode).toBe(404);
  expect(await fetchPhoto(server, staff, photoPath)).toMatchObject({
    statusCode: 200,
    headers: { 'cache-control': 'no-store' },
  });
});

test('a save whose reply was lost can be sent again, and a removed picture is gone', async () => {
  const { change, sent, logoPath, photoPath } = await openPage();
  const again = await change({ ...sent, expected: { logoPath: null, photoPaths: [] } });
  expect(again.body).toMatchObject({ logoPath, photoPaths: [photoPath] });

  expect((await change({ logoPath: null })).body.photoPaths).toEqual([photoPath]);
  expect([await statusOf(logoPath), await statusOf(photoPath)]).toEqual([404, 200]);
});

test('a shop can show only its owner’s own uploads, and none from a repair', async () => {
  const [{ change, staff, customer, repairIn, photoPath }, other] = [
    await openPage(),
    await openPage(),
  ];
  const onRepair = await uploaded(staff);
  await say(staff, await repairIn('accepted'), '', { photoPath: onRepair });
  for (const path of [onRepair, await uploaded(customer), other.photoPath]) {
    expect(await change({ photoPaths: [path] })).toMatchObject(
      refusal(422, 'photo_missing', 'photoPaths'),
    );
  }
  const photoPaths = Array(LIMITS.shopPhotos + 1).fill(photoPath);
  expect(await change({ photoPaths })).toMatchObject(refusal(422, 'invalid', 'photoPaths'));
  expect(await statusOf(photoPath)).toBe(200);
});

test('the page and prices are in the owner’s download, and go when the shop closes', async () => {
  const { staff, shopId, put, logoPath, photoPath } = await openPage();
  await put([price(null, 8900)]);
  const files = unzipSync((await fetchPhoto(server, staff, '/me/data.zip')).rawPayload);
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining([logoPath, photoPath].map((path) => `${path.slice(1)}.jpg`)),
  );
  expect(JSON.parse(Buffer.from(files['account.json']).toString()).shop).toMatchObject({
    about: 'Ask for Sam.',
    prices: [price(null, 8900)],
  });

  expect((await staff.post('/me/deletion')).status).toBe(202);
  for (const table of ['shopPhotos', 'shopPrices'] as const) {
    const left = server.db.selectFrom(table).select('shopId').where('shopId', '=', shopId);
    expect(await left.execute()).toEqual([]);
  }
  const page = server.db.selectFrom('shops').select(['about', 'logoPath', 'photoPaths']);
  expect(await page.where('id', '=', shopId).execute()).toEqual([
    { about: null, logoPath: null, photoPaths: [] },
  ]);
});
