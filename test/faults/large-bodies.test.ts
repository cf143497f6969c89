import { randomUUID } from 'node:crypto';
import { request } from 'node:https';
import { Readable, type Writable } from 'node:stream';
import { LIMITS } from '@mendlane/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { fileOf, formOf, photoForm, SMALL_JPEG } from '../../server/test/support/photos';
import { useReleaseServer } from './support/release-server';
import { encodeForm, JSON_TYPE, refusalCode, type RawCall } from './support/wire';

const MEGABYTE = 1024 ** 2;
const FORM_TYPE = { 'content-type': 'multipart/form-data; boundary=edge' };
const partHead = (names: string) => `--edge\r\nContent-Disposition: form-data; ${names}\r\n\r\n`;
const PHOTO_HEAD = partHead('name="photo"; filename="photo.jpg"');

const release = useReleaseServer();
let token: string;

beforeAll(async () => {
  ({ token } = await release.server.signUp('customer'));
});

async function post(url: string, content: Pick<RawCall, 'headers' | 'body'>) {
  const { status, bytes } = await release.wire.send({ method: 'POST', url, token, ...content });
  return refusalCode(bytes) ?? status;
}

const upload = async (form: FormData) => post('/photos', await encodeForm(form));

/** A few hundred bytes whose header promises a square of this side. */
function jpegClaiming(side: number): Buffer {
  const jpeg = Buffer.from(SMALL_JPEG);
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(side, frame + 5);
  jpeg.writeUInt16BE(side, frame + 7);
  return jpeg;
}

const photo: [string, File] = ['photo', fileOf(SMALL_JPEG)];

test.for<[string, string, FormData]>([
  ['an image bomb', 'photo_too_large', photoForm(jpegClaiming(65_000))],
  ['a photo with no size', 'photo_damaged', photoForm(jpegClaiming(0))],
  ['an empty file', 'photo_not_jpeg', photoForm(Buffer.alloc(0))],
  ['a NUL in the id', 'invalid', photoForm(SMALL_JPEG, `${randomUUID()}\0`)],
  ['text for a photo', 'invalid', formOf(['photo', 'text'])],
  ['two photos', 'bad_request', formOf(['id', randomUUID()], photo, photo)],
  ['a field named __proto__', 'bad_request', formOf(['__proto__', '{}'], photo)],
])('an upload of %s is refused as %s', async ([, code, form]) => {
  expect(await upload(form)).toBe(code);
});

test.for([
  ['no boundary', { headers: { 'content-type': 'multipart/form-data' }, body: PHOTO_HEAD }],
  ['no end', { headers: FORM_TYPE, body: `${PHOTO_HEAD}abc` }],
  ['no parts', { headers: FORM_TYPE, body: '\0' }],
] as const)('a form with %s is refused', async ([, content]) => {
  expect(await post('/photos', content)).toBe('bad_request');
});

describe.for([6, 40])('a body of %i MB', (megabytes) => {
  test.for([true, false])('is refused and its stream ends (length given: %s)', async (given) => {
    const form = await encodeForm(photoForm(Buffer.alloc(megabytes * MEGABYTE)));
    const length = given ? { 'content-length': form.body.length } : {};
    const sendAs = (url: string, type: object) =>
      post(url, { body: form.body, headers: { ...type, ...length } });

    const answers = await Promise.all([
      sendAs('/photos', form.headers),
      sendAs('/repairs', JSON_TYPE),
      sendAs('/repairs', form.headers),
    ]);
    expect(answers).toEqual(['photo_too_large', 'too_large', 'unsupported_type']);
    expect(await upload(photoForm())).toBe(201);
  });
});

test('refused uploads give their turns back', async () => {
  const tooLarge = Buffer.alloc(LIMITS.photoBytes + MEGABYTE);
  for (let turn = 0; turn <= LIMITS.uploadsAtOnce; turn++) {
    expect(await upload(photoForm(tooLarge))).toBe('photo_too_large');
  }
});

describe.for(['HTTP/2', 'HTTP/1.1'])('over %s', (protocol) => {
  function open(path: string, type: object, onData: (chunk: Buffer) => void): Writable {
    const { origin, ca } = release.stack;
    const headers = { ...type, authorization: `Bearer ${token}` };
    return protocol === 'HTTP/2'
      ? release.wire.session
          .request({ ':method': 'POST', ':path': path, ...headers })
          .on('data', onData)
      : request(origin + path, { method: 'POST', ca, headers }, (answer) =>
          answer.on('data', onData),
        );
  }

  test.for([
    ['photo', '/photos', FORM_TYPE, PHOTO_HEAD, 'photo_too_large'],
    ['form field', '/photos', FORM_TYPE, partHead('name="id"'), 'photo_too_large'],
    ['JSON text', '/repairs', JSON_TYPE, '{"issue":"', 'too_large'],
  ] as const)('an endless %s is refused and cut off', async ([, path, type, head, code]) => {
    const piece = Buffer.alloc(64 * 1024, 'a');
    let unsent = 100 * MEGABYTE;
    function* body() {
      yield head;
      for (; unsent > 0; unsent -= piece.length) yield piece;
    }
    const answer: Buffer[] = [];
    // Being cut off is an error to the sender.
    const call = open(path, type, (chunk) => answer.push(chunk)).on('error', () => undefined);
    Readable.from(body()).pipe(call);
    await new Promise((resolve) => call.once('close', resolve));

    expect(refusalCode(Buffer.concat(answer))).toBe(code);
    expect(unsent).toBeGreaterThan(0);
  });
});
