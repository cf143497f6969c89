import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, constants } from 'node:http2';
import { LIMITS } from '@mendlane/domain';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findPhoto } from '../../src/features/repairs/photos/queries';
import { fetchPhoto, uploaded } from '../support/photos';
import { newDevice, openShop, reread, say } from '../support/repairs';
import { useServer, type Person } from '../support/server';

const server = useServer();
const url = '/me/data.zip';
const headersOf = ({ token }: Person) => ({ authorization: `Bearer ${token}` });
const ask = (who: Person) => server.app.inject({ url, headers: headersOf(who) });

async function download(who: Person) {
  const answer = await ask(who);
  expect(answer.headers['content-type']).toBe('application/zip');
  const files = unzipSync(answer.rawPayload);
  const names = Object.keys(files);
  const bytes = (name: string) => Buffer.from(files[name] ?? []);
  const json = (name: string) => JSON.parse(bytes(name).toString());
  return { names, bytes, json, text: names.map(bytes).join('') };
}

async function busyRepair() {
  const shop = await openShop(server);
  const { customer, staff } = shop;
  const [own, theirs] = [await uploaded(customer), await uploaded(staff)];
  const device = newDevice({ serial: 'PF-778899' });
  const { body: repair } = await shop.book({ device, photoPaths: [own] });
  await say(customer, repair, '画面が "ちらつく"');
  await say(staff, repair, 'Here it is, Ada Byron.', { photoPath: theirs });
  const note = { id: randomUUID(), body: 'Haggles over prices.' };
  expect((await staff.post(`/repairs/${repair.id}/notes`, note)).status).toBe(201);
  return { ...shop, repair, device, photos: [own, theirs] };
}

test('a customer gets their account, repairs, messages and photos, and nothing else', async () => {
  const { customer, booking, repair, device, photos } = await busyRepair();
  await (await server.signUp('customer', 'Noor Haddad')).post('/repairs', booking());
  await customer.patch('/me', { phone: '+1 212 555 0142' });
  const loose = await uploaded(customer);

  const { names, bytes, json, text } = await download(customer);
  const folder = `repairs/${repair.reference}`;
  const inFolder = ['/repair.json', '/messages.json', ...photos.map((path) => `${path}.jpg`)];
  const atTop = ['README.txt', 'account.json', `${loose.slice(1)}.jpg`];
  expect(new Set(names)).toEqual(new Set([...atTop, ...inFolder.map((name) => folder + name)]));
  expect(json('account.json')).toMatchObject({
    profile: { name: 'Ada Byron', email: customer.user.email, phone: '+12125550142' },
    signedInDevices: [{ kind: 'browser' }],
    savedDevices: [device],
  });
  expect(json(`${folder}/repair.json`)).toEqual(await reread(customer, repair));
  const thread = await customer.get(`/repairs/${repair.id}/messages`);
  expect(json(`${folder}/messages.json`)).toEqual(thread.body.items);
  for (const path of photos) {
    const { rawPayload } = await fetchPhoto(server, customer, path);
    expect(bytes(`${folder}${path}.jpg`)).toEqual(rawPayload);
  }
  expect(text).not.toMatch(/Haggles|staffNotes|Noor|tokenHash/);
});

test('staff get their place and a count of their work, with nothing of a customer’s', async () => {
  const { staff, customer } = await busyRepair();
  const { names, json, text } = await download(staff);
  expect(names).toEqual(['README.txt', 'account.json', 'work.json']);
  expect(json('account.json').shop).toMatchObject({ name: 'Canal Street Repairs', role: 'owner' });
  expect(json('work.json')).toMatchObject([{ updates: 0, messages: 1, notes: 1 }]);
  expect(text).not.toMatch(new RegExp(`Ada|PF-778899|Haggles|flickers|${customer.user.id}`));
});

test('an owner gets all that they gave their shop, and a technician only its name and whereabouts', async () => {
  const given = {
    closures: [{ from: '2027-12-24', to: '2027-12-26' }],
    deviceKinds: ['tablet', 'laptop'],
    turnaroundDays: 2,
    turnaroundNote: 'Most within a day.',
    warrantyDays: 30,
    currency: 'EUR',
    timezone: 'America/Chicago',
  };
  const { shopId, staff, hire } = await openShop(server, given);
  await staff.patch('/me', { name: 'Sam Varga' });
  const { shop, profile } = (await download(staff)).json('account.json');
  expect(shop).toMatchObject({ ...(await staff.get(`/shops/${shopId}`)).body, ...given });
  expect(profile.earlierNames).toEqual(['Sam Okafor']);
  const technician = await download(await hire('Lee Varga'));
  expect(technician.json('account.json').shop).not.toHaveProperty('hours');
});

test('a suspended customer gets the reason that is kept about them', async () => {
  const customer = await server.signUp('customer');
  const suspension = { suspensionReason: 'You booked many times without coming.' };
  await server.db.updateTable('users').set(suspension).where('id', '=', customer.user.id).execute();
  expect((await download(customer)).json('account.json').profile).toMatchObject(suspension);
});

test('a customer gets their reviews with the replies, and a former member their old shops', async () => {
  const { staff, customer, shopId, repairIn, hire } = await openShop(server);
  const { id, reference } = await repairIn('collected');
  await customer.put(`/repairs/${id}/review`, { stars: 2, body: 'Slow.' });
  await staff.put(`/repairs/${id}/review/reply`, { body: 'Sorry.' });
  await staff.put(`/repairs/${id}/review/report`, { reason: 'other', note: 'Between us' });
  const { json, text } = await download(customer);
  expect(json('reviews.json')).toMatchObject([
    { reference, stars: 2, body: 'Slow.', reply: 'Sorry.' },
  ]);
  expect(text).not.toContain('Between us');

  const leaver = await hire('Lee Varga');
  await leaver.delete(`/shops/${shopId}/staff/${leaver.user.id}`);
  expect((await download(leaver)).json('account.json').formerShops).toMatchObject([{ id: shopId }]);
});

test('a thread of several pages comes whole and in order', async () => {
  const { customer, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  const said = Array.from({ length: LIMITS.pageSize + 1 }, (_, index) => ({ body: `${index}` }));
  for (const { body } of said) await say(customer, repair, body);
  const { json } = await download(customer);
  expect(json(`repairs/${repair.reference}/messages.json`)).toMatchObject(said);
});

test('someone with no role may download, up to the hourly limit', async () => {
  const person = await server.signIn();
  for (let used = 0; used < LIMITS.dataDownloadsPerHour; used++) await download(person);
  const refused = await ask(person);
  expect(refused.statusCode).toBe(429);
  expect(refused.headers['retry-after']).toBe('3600');
  expect(refused.json().error.message).toContain('5 times an hour');
  await download(await server.signIn());
});

async function startLargeDownload() {
  const { customer, book } = await openShop(server);
  for (let count = 0; count < 6; count++) await book({ photoPaths: [await uploaded(customer)] });
  const reads = vi.spyOn(findPhoto, 'full').mockResolvedValue([{ jpeg: Buffer.alloc(2 ** 20) }]);
  const session = connect(`https://localhost:${server.port}`);
  onTestFinished(() => {
    reads.mockRestore();
    session.destroy();
  });
  return { customer, reads, call: session.request({ ':path': url, ...headersOf(customer) }) };
}

test('photos are read no faster than they are taken, and leaving halfway is harmless', async () => {
  const { customer, reads, call } = await startLargeDownload();
  await expect.poll(() => reads.mock.calls.length, { timeout: 30_000 }).toBeGreaterThan(0);
  for (let turn = 0; turn < 20; turn++) await customer.get('/me');
  call.close(constants.NGHTTP2_CANCEL);
  for (let turn = 0; turn < 20; turn++) await customer.get('/me');
  expect(reads.mock.calls.length).toBeLessThan(5);
});

test('a failure halfway breaks the download, so that part never passes for whole', async () => {
  const { reads, call } = await startLargeDownload();
  reads.mockRejectedValue(new Error('The database went away.'));
  await expect(once(call.resume(), 'close')).rejects.toThrow(/NGHTTP2_INTERNAL_ERROR/);
});
