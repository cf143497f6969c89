import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS } from '@mendlane/domain';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { add, useErasure } from '../support/erasure';
import {
  madeElsewhere,
  openLink,
  serial,
  serviced,
  share,
  withRecord,
  WORK,
} from '../support/history';
import { fetchPdf } from '../support/pdf';
import { fetchPhoto, uploaded } from '../support/photos';
import { move, newDevice } from '../support/repairs';
import { newNetwork } from '../support/server';

const { server, leave, erasedAfter, foundInDump } = useErasure();

test('the page and the PDF give the same facts, and nothing personal or priced', async () => {
  const { customer, book, device, record, path } = await withRecord(
    server,
    newDevice({ brand: 'Tascam', model: 'DR-40X', serial }),
  );
  await move(customer, (await book({ device })).body, 'cancelled');
  await withRecord(server);
  const details = madeElsewhere(device.id, { shopName: 'A shop in Lisbon' });
  await customer.put(`/added-repairs/${randomUUID()}`, details);
  expect((await fetchPdf(server, customer, `${path}/history.pdf`)).text).toContain('has no code');

  const link = await share(customer, device.id);
  const page = await openLink(server, link);
  const pdf = await fetchPdf(server, customer, `${path}/history.pdf`);
  for (const { text } of [page, pdf]) {
    expect(text).toContain('Tascam DR-40X Serial ending 9XQ7, as read by a shop');
    expect(text).toContain(
      `Screen · Repaired Shop record Mar 1, 2027 · Canal Street Repairs · ${record.reference}`,
    );
    expect(text).toMatch(/Aftermarket part.+In warranty until May 30, 2027/);
    expect(text).toContain('Battery Added by the owner Jun 14, 2025 · A shop in Lisbon');
    expect(text.match(/ML-\w+-\w+/g)).toEqual([record.reference]);
    expect(text.replace(link.url, '')).not.toMatch(/Byron|Okafor|hunter2|OLED|\$|PF3K|flickers/);
  }
  expect(pdf.text).toContain(link.url);
  expect(page.markup).toContain('Screen replaced &lt;b&gt;whole&lt;/b&gt;.');
  expect(page.markup).not.toMatch(new RegExp(`<script|${record.id}|${device.id}`));
  expect(page.headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
});

test('a page stays under 40 kB with its fonts, however its length falls', async () => {
  const { shop, customer, device } = await withRecord(server);
  const link = await share(customer, device.id);
  const sent = async (url: string) =>
    (await server.app.inject({ url, headers: { 'accept-encoding': 'gzip' } })).rawPayload.length;
  const fonts = (await openLink(server, link)).markup.match(/\/fonts\/[^)]+/g) ?? [];
  expect(fonts).toHaveLength(2);
  for (let records = 1; records < 14; records++) {
    const sizes = await Promise.all([new URL(link.url).pathname, ...fonts].map(sent));
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(40_000);
    await serviced(shop, device, WORK);
  }
});

test('notes are shown whole, and only for the records that a link names', async () => {
  const { shop, customer, device, record, path } = await withRecord(server);
  await serviced(shop, device, { workDone: 'Kept between us.' });
  const preview = (await customer.get(`${path}/history`)).body;
  expect(JSON.stringify(preview)).toContain('Kept between us.');

  const link = await share(customer, device.id, { notesOf: [record.id] });
  server.clock.advance(1000);
  await share(customer, device.id);
  const pdf = await fetchPdf(server, customer, `${path}/history.pdf?shareId=${link.id}`);
  for (const { text } of [await openLink(server, link), pdf]) {
    expect(text).toContain(`Work note ${WORK.workDone} Parts OLED panel`);
    expect(text).not.toMatch(/Kept between|Fitting/);
  }
  const notesOf = [(await withRecord(server)).record.id];
  expect(await customer.post(`${path}/shares`, { id: randomUUID(), notesOf })).toMatchObject(
    refusal(422, 'invalid', 'notesOf'),
  );
});

test('a record is marked for the shop’s addendum, another model and another serial', async () => {
  const { customer, staff, device, record, path } = await withRecord(
    server,
    newDevice({ model: 'Ada’s X1', serial }),
  );
  const link = await share(customer, device.id);
  await add(customer, record, 'addenda', 'Still fine.');
  expect((await openLink(server, link)).text).not.toMatch(/addendum|another/);

  await add(staff, record, 'addenda', 'The seal was not renewed.');
  await customer.patch(path, { model: 'Yoga 9', serial: 'ZZ99-0001' });
  const { text } = await openLink(server, link, serial);
  expect(text).toContain('Lenovo Yoga 9 Serial ending 0001, as given by the owner');
  expect(text).toMatch(
    /only some of the records.*addendum.*another model.*another serial, ending 9XQ7/,
  );
  expect(text).not.toMatch(/Ada|seal/);
});

test('a buyer checks the serial, a few misses an hour, and nothing typed is kept', async () => {
  const { customer, device } = await withRecord(server);
  const [link, network] = [await share(customer, device.id), newNetwork()];
  const check = (typed: string, from = network) => openLink(server, link, typed, from);

  expect((await check(' pf3k-9xq7 ')).text).toContain('The serial matches A shop read');
  expect((await check(' ')).text).toContain('Type the serial first');
  for (let miss = 0; miss < LIMITS.serialTries; miss++) {
    const { text, markup } = await check(miss === 0 ? '9XQ7' : `GUESS${miss}\0`);
    expect(text).toContain('The serial doesn’t match');
    expect(markup).not.toContain('GUESS');
  }
  const refused = await check(serial);
  expect(refused).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
  expect(refused.text).toMatch(/Try again in 1 hour.*Screen · Repaired/);
  expect((await check(serial, newNetwork())).status).toBe(200);
  expect(server.logs.join()).not.toMatch(new RegExp(`GUESS|${serial}|${link.url.slice(-24)}`, 'i'));
});

test('a link ends when it is revoked, its device is removed or 30 days pass', async () => {
  const { customer, device, path } = await withRecord(server);
  const links = await Promise.all(
    Array.from({ length: LIMITS.shares }, () => share(customer, device.id)),
  );
  expect(await customer.post(`${path}/shares`, { id: randomUUID() })).toMatchObject(
    refusal(422, 'share_limit'),
  );
  const [revoked, lasting] = links;
  const repeat = () => customer.post(`${path}/shares`, { id: revoked.id });
  expect(await repeat()).toMatchObject({ status: 200, body: revoked });

  const ended = await openLink(server, { url: 'https://mendlane.example/history/%00' });
  expect(ended).toMatchObject({
    status: 404,
    text: expect.stringContaining('Ask them for a new one'),
  });
  const hasEnded = async (link) => (await openLink(server, link, serial)).markup === ended.markup;
  expect((await customer.delete(`${path}/shares/${revoked.id}`)).status).toBe(204);
  await repeat();
  expect(await hasEnded(revoked)).toBe(true);
  expect((await customer.get(`${path}/shares`)).body.items).toHaveLength(LIMITS.shares - 1);

  const other = await withRecord(server);
  const removed = await share(other.customer, other.device.id);
  await other.customer.delete(other.path);
  expect(await hasEnded(removed)).toBe(true);

  server.clock.advance(LIMITS.shareDays * DAY_MS - 1);
  expect(await hasEnded(lasting)).toBe(false);
  server.clock.advance(1);
  expect(await hasEnded(lasting)).toBe(true);
  await server.runUpkeep();
  expect(await foundInDump([lasting.id, revoked.id])).toEqual([]);
});

test('a repair made elsewhere is added, edited and removed, with its receipt', async () => {
  const { customer, staff, book, device } = await withRecord(server);
  const [receipt, better] = [await uploaded(customer), await uploaded(customer)];
  const path = `/added-repairs/${randomUUID()}`;
  const put = (rest: object) => customer.put(path, madeElsewhere(device.id, rest));
  const seen = async (who, photo: string) => (await fetchPhoto(server, who, photo)).statusCode;

  expect(await put({ date: '2027-03-09' })).toMatchObject(refusal(422, 'invalid', 'date'));
  expect(await put({ services: [] })).toMatchObject(refusal(422, 'invalid', 'services'));
  expect(await put({ photoPaths: [await uploaded(staff)] })).toMatchObject(
    refusal(422, 'photo_missing'),
  );
  expect((await put({ photoPaths: [receipt] })).status).toBe(201);
  expect((await put({ photoPaths: [receipt] })).status).toBe(200);

  const edit = (summary: string) =>
    customer.patch(path, { summary, photoPaths: [better], expected: { summary: null } });
  const { body: edited } = await edit('Battery replaced.');
  expect(await edit('From another phone')).toMatchObject(refusal(409, 'edit_conflict', 'summary'));
  expect((await customer.get('/added-repairs')).body.items).toEqual([edited]);
  expect(await seen(customer, receipt)).toBe(404);

  const [copy] = (await book({ photoPaths: [better] })).body.photoPaths;
  server.clock.advance(2 * DAY_MS);
  await server.db
    .updateTable('jobs')
    .set({ dueAt: server.clock.now() })
    .where('queue', '=', 'upkeep')
    .execute();
  await server.runUpkeep();
  expect([await seen(customer, better), await seen(staff, better)]).toEqual([200, 404]);
  expect((await customer.delete(path)).status).toBe(204);
  expect([await seen(customer, better), await seen(staff, copy)]).toEqual([404, 200]);
  expect((await edit('Too late')).status).toBe(404);
});

test('all of it is in the download, links end with the account, and erasure leaves none', async () => {
  const { customer, device, path } = await withRecord(server, newDevice({ serial: 'BOOKED-4471' }));
  await customer.patch(path, { serial: 'EARLIER-5582' });
  await customer.patch(path, { serial: null });
  const receipt = await uploaded(customer);
  const details = madeElsewhere(device.id, { shopName: 'Tejo Telemóveis', photoPaths: [receipt] });
  await customer.put(`/added-repairs/${randomUUID()}`, details);
  const link = await share(customer, device.id);

  const files = unzipSync((await fetchPhoto(server, customer, '/me/data.zip')).rawPayload);
  expect(Object.keys(files)).toContain(`${receipt.slice(1)}.jpg`);
  expect(JSON.parse(Buffer.from(files['account.json']).toString())).toMatchObject({
    earlierSerials: [{ serial: 'BOOKED-4471' }, { serial: 'EARLIER-5582' }],
    repairsAddedByOwner: [details],
    historyLinks: [{ deviceId: device.id, expiresAt: link.expiresAt }],
  });

  await leave(customer);
  expect((await openLink(server, link)).status).toBe(404);
  await erasedAfter(7, customer);
  expect(
    await foundInDump(['BOOKED-4471', 'EARLIER-5582', 'Tejo Tele', receipt.slice(-36)]),
  ).toEqual([]);
});
