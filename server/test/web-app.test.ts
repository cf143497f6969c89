import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { useServer } from './support/server';

const PAGE = '<title>Mendlane</title>';
const SCRIPT = `index-${'5e'.repeat(16)}.js`;
const ICON = `back.${'5e'.repeat(16)}@2x.png`;
const FILES = {
  'index.html': PAGE,
  [ICON]: '',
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

test('a missing file is a 404 that is not kept, and not the page', async () => {
  expect(await get(`/app/old-${SCRIPT}`)).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-store' },
  });
});
