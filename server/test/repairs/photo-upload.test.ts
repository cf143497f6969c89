import { randomBytes, randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { DAY_MS, LIMITS } from '@mendlane/domain';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { refusal } from '../support/client';
import {
  canvas,
  fetchPhoto,
  fileOf,
  formOf,
  photoForm,
  SMALL_JPEG,
  uploaded,
} from '../support/photos';
import { useServer, type Person } from '../support/server';

const server = useServer();
let ada: Person;
beforeEach(async () => {
  ada = await server.signUp('customer');
});

const upload = (bytes?: Buffer, id?: string) => ada.post('/photos', photoForm(bytes, id));
const read = async (path: string) => (await fetchPhoto(server, ada, path)).rawPayload;
const paddedTo = (size: number) => Buffer.concat([SMALL_JPEG], size);

test('a photo comes back upright, resized and without its metadata', async () => {
  const redHalf = await canvas(1600, 2400, 'red').png().toBuffer();
  const sideways = await canvas(3200, 2400, 'blue')
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withExif({ IFD0: { Make: 'Telltale' }, IFD3: { GPSLatitude: '40/1 43/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Telltale')).toBe(true);
  const path = await uploaded(ada, Buffer.concat([sideways, Buffer.from('Telltale')]));

  const { headers, rawPayload: full } = await fetchPhoto(server, ada, path);
  expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
  const { width, height, exif, orientation } = await sharp(full).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 1200, height: 1600 });
  expect(full.includes('Telltale')).toBe(false);
  const topRight = { left: 1100, top: 100, width: 1, height: 1 };
  const [red] = await sharp(full).extract(topRight).raw().toBuffer();
  expect(red).toBeGreaterThan(240);

  const thumbnail = await sharp(await read(`${path}?size=thumbnail`)).metadata();
  expect(thumbnail).toMatchObject({ width: 360, height: 480 });
});

test('a small photo is not enlarged, and the id may follow it in the form', async () => {
  const id = randomUUID();
  const answer = await ada.post('/photos', formOf(['photo', fileOf(SMALL_JPEG)], ['id', id]));
  expect(answer).toMatchObject({ status: 201, body: { path: `/photos/${id}` } });
  expect(await sharp(await read(answer.body.path)).metadata()).toMatchObject({ width: 64 });
});

test('repeats store one photo, and nobody else can take its id', async () => {
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => upload(SMALL_JPEG, id)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  const other = await server.signUp('customer');
  expect(await other.post('/photos', photoForm(SMALL_JPEG, id))).toMatchObject(
    refusal(422, 'id_taken'),
  );
});

test('only a whole JPEG is taken, whatever the file calls itself', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [svg, await canvas(9, 9).png().toBuffer(), Buffer.alloc(0)]) {
    expect(await upload(bytes)).toMatchObject(refusal(415, 'photo_not_jpeg', 'photo'));
  }
  const raw = { width: 300, height: 300, channels: 1 } as const;
  const noise = await sharp(randomBytes(300 * 300), { raw })
    .jpeg()
    .toBuffer();
  for (const length of [20, noise.length / 2]) {
    expect(await upload(noise.subarray(0, length))).toMatchObject(refusal(422, 'photo_damaged'));
  }
});

test('5 MB is taken, and anything more is refused with the limit', async () => {
  expect(await upload(paddedTo(LIMITS.photoBytes))).toMatchObject({ status: 201 });
  const answer = await upload(paddedTo(LIMITS.photoBytes + 1));
  expect(answer).toMatchObject(refusal(413, 'photo_too_large'));
  expect(answer.body.error.message).toContain('5 MB');
});

test('a small file that claims a vast picture is refused by its header', async () => {
  const vast = Buffer.from(SMALL_JPEG);
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(60_000, frame + 5);
  vast.writeUInt16BE(60_000, frame + 7);
  expect(await upload(vast)).toMatchObject(refusal(413, 'photo_too_large'));
});

test('a faulty form is told what is wrong', async () => {
  const id: [string, string] = ['id', randomUUID()];
  const photo: [string, File] = ['photo', fileOf(SMALL_JPEG)];
  const post = (body: object) => ada.post('/photos', body);
  expect(await post(formOf(photo))).toMatchObject(refusal(422, 'invalid', 'id'));
  expect(await post(formOf(id))).toMatchObject(refusal(422, 'invalid', 'photo'));
  expect(await post(formOf(id, photo, photo))).toMatchObject(refusal(400, 'bad_request'));
  expect(await post({ id: id[1] })).toMatchObject(refusal(415, 'unsupported_type'));
  expect(await ada.post('/repairs', photoForm())).toMatchObject(refusal(415, 'unsupported_type'));
});

test('one person has only a few uploads under way, and a broken one gives its turn back', async () => {
  const bodies = Array.from({ length: LIMITS.uploadsAtOnce + 1 }, () => new PassThrough());
  const headers = { 'content-type': 'multipart/form-data; boundary=edge' };
  const calls = bodies.map((body) => ada.send({ method: 'POST', url: '/photos', headers, body }));
  expect(await Promise.race(calls)).toMatchObject(refusal(429, 'rate_limited'));

  const cutShort = '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nab';
  for (const body of bodies) body.end(cutShort);
  const broken = (await Promise.all(calls)).filter(({ status }) => status === 400);
  expect(broken).toHaveLength(LIMITS.uploadsAtOnce);
  expect(await upload()).toMatchObject({ status: 201 });
});

test('loose photos are limited until they lapse, though a repeat still gets its answer', async () => {
  const id = randomUUID();
  await upload(SMALL_JPEG, id);
  for (let count = 1; count < LIMITS.loosePhotos; count++) await uploaded(ada);
  expect(await upload()).toMatchObject(refusal(429, 'rate_limited'));
  expect(await upload(SMALL_JPEG, id)).toMatchObject({ status: 200 });
  server.clock.advance(DAY_MS);
  expect(await upload()).toMatchObject({ status: 201 });
});
