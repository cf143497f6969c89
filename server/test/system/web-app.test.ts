import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { splash as german } from '../../../domain/locales/de/pages';
import { splash as english } from '../../../domain/locales/en/pages';
import { useServer } from '../support/server';

const readInApp = (path: string) =>
  readFileSync(new URL(`../../../mobile/${path}`, import.meta.url), 'utf8');

const PAGE = readInApp('public/index.html');
const SCRIPT = `index-${'5e'.repeat(16)}.js`;
const ICON = `back.${'5e'.repeat(16)}@2x.png`;
const FILES = {
  'index.html': PAGE,
  [ICON]: '',
  'favicon.ico': '',
  [SCRIPT]: Buffer.from('start()'),
  [`${SCRIPT}.br`]: brotliCompressSync('start()'),
  [`${SCRIPT}.gz`]: gzipSync('start()'),
};

const webDir = mkdtempSync(join(tmpdir(), 'mendlane-web-'));
for (const [name, content] of Object.entries(FILES)) writeFileSync(join(webDir, name), content);
afterAll(() => {
  rmSync(webDir, { recursive: true });
});

const server = useServer({ webDir });
const get = (url: string, encodings = 'gzip, br') =>
  server.app.inject({ url, headers: { 'accept-encoding': encodings } });

test.each(['/', '/app'])('%s leads to the app', async (url) => {
  expect(await get(url)).toMatchObject({ statusCode: 302, headers: { location: '/app/' } });
});

test.each(['/app/', '/app/repairs/42?from=mail.example'])(
  '%s is the page, checked each time',
  async (url) => {
    const { body, headers } = await get(url);
    expect(body).toBe(PAGE);
    expect(headers['cache-control']).toBe('public, max-age=0');
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(headers['content-security-policy']).toContain("worker-src 'self' blob:");
  },
);

test('the page’s own words are in the language asked in', async () => {
  const { body, headers } = await server.app.inject({
    url: '/app/',
    headers: { 'accept-language': 'de' },
  });
  for (const words of ['<html lang="de"', german.noScript, german.slow])
    expect(body).toContain(words);
  expect(headers.vary).toContain('accept-language');
  expect(readInApp('app.config.ts')).toContain(english.description);
});

test.each([
  ['gzip, br', 'br', `${SCRIPT}.br`],
  ['gzip', 'gzip', `${SCRIPT}.gz`],
  ['identity', undefined, SCRIPT],
])('a client that takes %s gets the matching file', async (encodings, encoding, file) => {
  const { rawPayload, headers } = await get(`/app/${SCRIPT}`, encodings);
  expect(rawPayload).toEqual(FILES[file]);
  expect(headers['content-encoding']).toBe(encoding);
  expect(headers).toMatchObject({
    vary: 'accept-encoding',
    'content-type': expect.stringContaining('javascript'),
  });
});

test.each([SCRIPT, ICON])('%s is kept for a year', async (file) => {
  expect((await get(`/app/${file}`)).headers['cache-control']).toBe(
    'public, max-age=31536000, immutable',
  );
});

test('the tab’s icon is kept for a day', async () => {
  expect((await get('/app/favicon.ico')).headers['cache-control']).toBe('public, max-age=86400');
});

test('a missing file is a 404 that is not kept, and not the page', async () => {
  expect(await get(`/app/old-${SCRIPT}`)).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-store' },
  });
});

test('the page may load only its own files, and may not be framed', async () => {
  const policy = String((await get('/app/')).headers['content-security-policy']).split(';');
  expect(policy).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
      "connect-src 'self'",
    ]),
  );
});

test.each([
  [302, '/', {}],
  [200, `/app/${SCRIPT}`, {}],
  [304, `/app/${SCRIPT}`, { 'if-none-match': '*' }],
  [206, `/app/${SCRIPT}`, { range: 'bytes=0-1' }],
  [404, '/app/missing.js', {}],
])('a %i for %s carries HSTS', async (statusCode, url, headers) => {
  const answer = await server.app.inject({
    url,
    headers: { ...headers, host: 'mendlane.example' },
  });
  expect(answer.statusCode).toBe(statusCode);
  expect(answer.headers['strict-transport-security']).toContain('max-age=63072000');
});
