import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS, typedHoursSchema } from '@mendlane/domain';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import * as shopQueries from '../../src/features/shop/queries';
import { useDiscovery } from '../support/discovery';
import { canvas, uploaded } from '../support/photos';
import { openShop } from '../support/repairs';

const ORIGIN = 'https://mendlane.example';
const PAGE = '<title>Mendlane</title><meta name="description" content="The app"><div id="root">';

const webDir = mkdtempSync(join(tmpdir(), 'mendlane-web-'));
writeFileSync(join(webDir, 'index.html'), PAGE);
afterAll(() => {
  rmSync(webDir, { recursive: true });
});

const { server, stock } = useDiscovery({ webDir });
const get = (url: string) => server.app.inject({ url: url.replace(ORIGIN, '') });
const pageOf = async (id: string) => (await get(`/app/shops/${id}`)).body;
const og = (page: string, name: string) =>
  new RegExp(`property="og:${name}" content="([^"]*)"`).exec(page)?.[1] ?? '';
const dataIn = (page: string) => JSON.parse(/ld\+json">(.*?)<\/script>/s.exec(page)?.[1] ?? '');
const locations = (xml: string) => [...xml.matchAll(/<loc>(.*?)<\/loc>/g)].map(([, url]) => url);

async function pictureOf(id: string) {
  const { rawPayload, headers } = await get(og(await pageOf(id), 'image'));
  expect(headers['content-type']).toBe('image/jpeg');
  expect(await sharp(rawPayload).metadata()).toMatchObject({ width: 1200, height: 630 });
  return rawPayload;
}

test('a shop’s link has its title, rating and facts before any script runs', async () => {
  const [{ id }] = await stock([
    {
      name: 'Copper Trace',
      phone: '+12125550142',
      rating: { average: 4.8, count: 1260 },
      hours: typedHoursSchema.parse({ sat: [['09:00', '24:00']] }),
    },
  ]);
  const { body, headers } = await get(`/app/shops/${id}`);

  expect(body.match(/<title>.*?<\/title>/g)).toEqual(['<title>Copper Trace · Mendlane</title>']);
  expect(body).not.toContain('The app');
  expect(body).toContain('<div id="root">');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(headers['x-robots-tag']).toBeUndefined();
  expect(og(body, 'title')).toBe('Copper Trace');
  expect(og(body, 'url')).toBe(`${ORIGIN}/app/shops/${id}`);
  expect(og(body, 'description')).toContain('★ 4.8 from 1,260 reviews');
  expect(dataIn(body)).toMatchObject({
    '@type': 'LocalBusiness',
    telephone: '+12125550142',
    address: { streetAddress: '1 High St' },
    geo: { latitude: 0, longitude: 0 },
    aggregateRating: { ratingValue: 4.8, reviewCount: 1260 },
    openingHoursSpecification: [
      { dayOfWeek: 'https://schema.org/Saturday', opens: '09:00', closes: '23:59' },
    ],
  });
});

test('a shop’s words stay text, and no rating or door is made up', async () => {
  const name = `</script></title><img src=x> "$&" $' {{count}} $t(page.failed) <!--`;
  const [{ id }] = await stock([{ name, addressText: name, about: name, pinPrecision: 'town' }]);
  const page = await pageOf(id);

  expect(page).not.toMatch(/<img|<!--|didn’t work/);
  expect(page.match(/<\/(script|title)>|<div/g)).toEqual(['</title>', '</script>', '<div']);
  const data = dataIn(page);
  expect(data).toMatchObject({ name, description: name });
  expect([data.aggregateRating, data.geo]).toEqual([undefined, undefined]);
  await pictureOf(id);
});

test('a shop that is not listed has the plain app, out of search engines, and no picture', async () => {
  const [{ id }] = await stock([{ approved: false }]);
  for (const other of [id, randomUUID(), 'nonsense']) {
    expect(await get(`/app/shops/${other}`)).toMatchObject({
      body: PAGE,
      headers: { 'x-robots-tag': 'noindex' },
    });
  }
  expect((await get(`/shops/${id}/preview.jpg`)).statusCode).toBe(404);
});

test('the app opens at a shop’s link while the database fails', async () => {
  const failing = vi.spyOn(shopQueries, 'findVisibleShop').mockRejectedValue(new Error('down'));
  onTestFinished(() => failing.mockRestore());
  const { statusCode, body, headers } = await get(`/app/shops/${randomUUID()}`);
  expect([statusCode, body, headers['x-robots-tag']]).toEqual([200, PAGE, undefined]);
});

test('each shop has a picture of its own, in any script and at any length', async () => {
  const names = ['Flux & Fuse', '秋葉原リペア', 'Ремонт 🔧', 'إصلاح', 'W'.repeat(LIMITS.nameChars)];
  const shops = await stock(names.map((name) => ({ name, rating: { average: 5, count: 1 } })));
  const pictures = await Promise.all(shops.map(({ id }) => pictureOf(id)));
  expect(new Set(pictures.map((jpeg) => jpeg.toString('base64'))).size).toBe(names.length);
});

test('the picture takes in a new logo and photo, at a new address', async () => {
  const { shopId, staff } = await openShop(server);
  const before = og(await pageOf(shopId), 'image');
  await pictureOf(shopId);
  const [logoPath, photoPath] = await Promise.all(
    ['red', 'lime'].map(async (color) =>
      uploaded(staff, await canvas(64, 48, color).jpeg().toBuffer()),
    ),
  );
  const { body } = await staff.patch(`/shops/${shopId}`, { logoPath, photoPaths: [photoPath] });

  expect(og(await pageOf(shopId), 'image')).not.toBe(before);
  expect(dataIn(await pageOf(shopId)).logo).toBe(ORIGIN + body.logoPath);
  const picture = await pictureOf(shopId);
  const channelsAt = async (left: number, top: number) => {
    const pixel = await sharp(picture).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return [...pixel].map((level) => Math.round(level / 255));
  };
  expect(await channelsAt(636, 106)).toEqual([1, 0, 0]);
  expect(await channelsAt(1000, 300)).toEqual([0, 1, 0]);
});

test('robots.txt leads to every approved shop once, in parts when there are many', async () => {
  const [listed] = await stock([{}, { approved: false }]);
  const sitemap = /^Sitemap: (.*)$/m.exec((await get('/robots.txt')).body)?.[1] ?? '';
  expect(locations((await get(sitemap)).body)).toEqual([
    `${ORIGIN}/app/shops`,
    `${ORIGIN}/app/shops/${listed.id}`,
  ]);

  const partSize = vi.spyOn(LIMITS, 'sitemapShops', 'get').mockReturnValue(2);
  onTestFinished(() => partSize.mockRestore());
  const shops = await stock([{}, {}, { approved: false }, {}, {}, {}]);
  const { body: index } = await get(sitemap);
  expect(index).toContain('<sitemapindex');
  const parts = await Promise.all(
    locations(index).map(async (url) => locations((await get(url)).body)),
  );
  expect(parts.map(({ length }) => length)).toEqual([3, 2, 1]);
  expect(parts.flat().slice(1)).toEqual(
    shops.filter(({ approved }) => approved).map(({ id }) => `${ORIGIN}/app/shops/${id}`),
  );
  expect((await get('/sitemap-4.xml')).statusCode).toBe(404);
});
