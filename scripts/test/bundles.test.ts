import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { beforeEach, expect, test } from 'vitest';
import { createAuthority } from '../../dev/certificates';
import { TEST_LOGINS } from '../../dev/sample/people';
import { HOME_SHOP } from '../../dev/sample/shops';
import guardedResolver from '../../mobile/plugins/guardedResolver.js';
import { refuseDevTraces } from '../checks/dev-traces';
import { inRoot, ROOT } from '../paths';

const authority = await createAuthority();
let folder: string;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'mendlane-bundle-'));
  return () => rm(folder, { recursive: true });
});

test.each([
  ['a test login', `signIn("${TEST_LOGINS.owner}")`, TEST_LOGINS.owner],
  ['a sample shop in UTF-16', Buffer.from(HOME_SHOP, 'utf16le'), HOME_SHOP],
  ['the local CA', JSON.stringify(authority.cert), 'a certificate'],
  ['its key', authority.key, 'a certificate or private key'],
])('a build that holds %s fails', async (_, content, trace) => {
  await writeFile(join(folder, 'bundle'), content);
  await expect(refuseDevTraces(folder)).rejects.toThrow(`bundle holds ${trace}`);
});

test('a server bundle that took in a module from dev/ fails', async () => {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['dev/ports.ts'],
    outdir: folder,
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  await expect(refuseDevTraces(folder)).rejects.toThrow('a module from dev/');
});

test('an empty folder does not pass for a clean build', async () => {
  await expect(refuseDevTraces(folder)).rejects.toThrow('no build');
});

const resolving =
  (file: string, platform: string, env = {}) =>
  () =>
    guardedResolver(env)({ resolveRequest: () => ({ filePath: inRoot(file) }) }, file, platform);

test('Metro bundles only the web app without an address', () => {
  expect(resolving('mobile/App.tsx', 'ios')).toThrow('EXPO_PUBLIC_API_URL');
  expect(resolving('mobile/App.tsx', 'android')).toThrow('EXPO_PUBLIC_API_URL');
  expect(resolving('mobile/App.tsx', 'web')).not.toThrow();
});

test.each(['dev/sample/people.ts', 'mobile/dev/Menu.tsx'])(
  'only the development variant may import %s',
  (file) => {
    expect(resolving(file, 'web')).toThrow('A release cannot hold');
    expect(resolving(file, 'web', { APP_VARIANT: 'development' })).not.toThrow();
  },
);
