import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createLog } from '../../src/log';
import { refusal } from '../support/client';
import { openShop, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
const JSON_TYPE = 'application/json';

test.each([
  ['broken JSON', JSON_TYPE, '{"email":', refusal(400, 'bad_request')],
  ['no body', JSON_TYPE, '', refusal(422, 'invalid', 'body')],
  ['deep nesting', JSON_TYPE, '['.repeat(30_000) + ']'.repeat(30_000), refusal(422, 'invalid')],
  ['a wrong type', JSON_TYPE, '{"email":7}', refusal(422, 'invalid', 'email')],
  ['over 64 KB', JSON_TYPE, JSON.stringify('x'.repeat(65_536)), refusal(413, 'too_large')],
  ['plain text', 'text/plain', 'hello', refusal(415, 'unsupported_type')],
])('a request with %s is refused', async (_what, type, body, expected) => {
  const headers = { 'content-type': type };
  expect(
    await server.anonymous.send({ method: 'POST', url: '/auth/code', headers, body }),
  ).toMatchObject(expected);
});

test.each([
  ['/nowhere', refusal(404, 'not_found')],
  ['/repairs/7', refusal(404, 'not_found')],
  ['/repairs/%zz', refusal(400, 'bad_request')],
  ['/repairs?limit=101&wait=26', refusal(422, 'invalid', 'limit', 'wait')],
  ['/devices?cursor=nonsense', refusal(422, 'invalid', 'cursor')],
])('GET %s is refused', async (path, expected) => {
  expect(await (await server.signIn()).get(path)).toMatchObject(expected);
});

test('a call with no body may still name JSON as its type', async () => {
  const { send } = await server.signIn();
  const headers = { 'content-type': JSON_TYPE };
  expect((await send({ method: 'POST', url: '/auth/sign-out', headers })).status).toBe(204);
});

test.each(['/health', '/me', '/nowhere'])(
  '%s is not stored, and binds hosts but localhost to TLS',
  async (url) => {
    const headersFor = async (host: string) =>
      (await server.anonymous.send({ url, headers: { host } })).headers;
    expect(await headersFor('mendlane.example')).toMatchObject({
      'cache-control': 'no-store',
      'strict-transport-security': 'max-age=63072000; includeSubDomains',
    });
    expect(await headersFor('localhost:8443')).not.toHaveProperty('strict-transport-security');
  },
);

test('a large answer is compressed', async () => {
  const { customer, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  for (let count = 0; count < 8; count++) await say(customer, repair, 'x'.repeat(2000));

  const headers = { authorization: `Bearer ${customer.token}`, 'accept-encoding': 'gzip, br' };
  const { rawPayload } = await server.app.inject({ url: '/repairs?threads=true', headers });
  expect(JSON.parse(gunzipSync(rawPayload).toString()).messages).toHaveLength(8);
});

test('the OpenAPI document describes bodies and answers, and its references resolve', async () => {
  const answer = await server.app.inject('/openapi.json');
  const { paths, components } = answer.json();
  const { requestBody, responses } = paths['/repairs'].post;

  expect(requestBody.content[JSON_TYPE].schema.required).toEqual([
    'id',
    'shopId',
    'device',
    'issue',
  ]);
  expect(responses[201].content[JSON_TYPE].schema).toEqual({ $ref: '#/components/schemas/Repair' });
  for (const [, name] of answer.body.matchAll(/#\/components\/schemas\/(\w+)/g)) {
    expect(components.schemas).toHaveProperty([name]);
  }
});

test('logs name the route, and hold no token, code, address or query', async () => {
  const ada = await server.signIn();
  await ada.get('/shops?lat=40.719&lng=-73.997');
  await ada.get('/nowhere?q=Tribeca');

  const entries = server.logs.map((line) => ({
    ...JSON.parse(line),
    time: 0,
    pid: 0,
    hostname: '',
  }));
  expect(entries).toContainEqual(
    expect.objectContaining({ req: { method: 'GET', route: '/shops' }, res: { statusCode: 200 } }),
  );
  for (const secret of [
    ada.token,
    ada.user.email,
    server.mail.mails.at(-1)?.code,
    '40.719',
    'Tribeca',
  ]) {
    expect(JSON.stringify(entries)).not.toContain(secret);
  }
});

test('a logged error loses the addresses and rows that came with it', () => {
  const lines: string[] = [];
  const cause = new Error('550 <ada@example.com> unknown');
  const err = Object.assign(new Error('Not sent', { cause }), { detail: 'Ada Byron' });
  createLog({ logStream: { write: (line) => lines.push(line) } }).warn({ err }, 'job failed');
  expect(lines.join()).toContain('550 <[address]> unknown');
  expect(lines.join()).not.toMatch(/ada@|Byron/);
});
