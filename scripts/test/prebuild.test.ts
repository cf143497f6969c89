import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { prebuild } from './prebuild';

const [LIVE, BACKUP, NOTHING] = ['live', 'backup', ''].map((key) =>
  createHash('sha256').update(key).digest('base64'),
);
const STRICT = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false };
const APPLICATION = {
  'android:usesCleartextTraffic': 'false',
  'android:networkSecurityConfig': '@xml/network_security_config',
};
const DEV_CLIENT = /exp\+mendlane|Bonjour|NSLocalNetworkUsage|Dev Launcher|DEV_CLIENT|debuggable/;

const trusting = (...stores: string[]) => [
  {
    $: { cleartextTrafficPermitted: 'false' },
    'trust-anchors': [{ certificates: stores.map((src) => ({ $: { src } })) }],
  },
];
const domains = (...hosts: string[]) =>
  hosts.map((_) => ({ $: { includeSubdomains: 'false' }, _ }));

test('a release forbids cleartext, trusts system roots and has nothing of the dev client', async () => {
  const { manifest, network, gradle, info, entitlements, xcode } = await prebuild();
  expect(manifest.application[0].$).toMatchObject(APPLICATION);
  expect(network).toEqual({ 'base-config': trusting('system') });
  expect(info.NSAppTransportSecurity).toEqual(STRICT);
  expect(JSON.stringify([manifest, info])).not.toMatch(DEV_CLIENT);
  expect(info.CFBundleDisplayName).toBe('Mendlane');
  expect(entitlements).not.toHaveProperty('aps-environment');
  for (const project of [gradle, xcode]) expect(project).toMatch(/app\.mendlane['";]/);
});

test('the development variant is another app, which reaches Metro and trusts an installed CA', async () => {
  const { manifest, network, gradle, info, xcode } = await prebuild({
    APP_VARIANT: 'development',
    EXPO_PUBLIC_API_URL: 'https://192.0.2.7:8443',
  });
  expect(manifest.application[0].$).toMatchObject(APPLICATION);
  expect(network).toEqual({
    'base-config': trusting('system', 'user'),
    'domain-config': [
      {
        $: { cleartextTrafficPermitted: 'true' },
        domain: domains('localhost', '127.0.0.1', '10.0.2.2', '192.0.2.7'),
      },
    ],
  });
  expect(info.NSAppTransportSecurity).toEqual({ ...STRICT, NSAllowsLocalNetworking: true });
  for (const file of [manifest, info]) expect(JSON.stringify(file)).toMatch(DEV_CLIENT);
  expect(info.CFBundleDisplayName).toBe('Mendlane Dev');
  for (const project of [gradle, xcode]) expect(project).toContain('app.mendlane.dev');
});

test('one setting pins the server’s keys on both platforms', async () => {
  const { network, info } = await prebuild({ TLS_PINS: ` ${LIVE},\nsha256/${BACKUP} ` });
  const pins = [LIVE, BACKUP];
  expect(network).toEqual({
    'base-config': trusting('system'),
    'domain-config': [
      {
        $: { cleartextTrafficPermitted: 'false' },
        domain: domains('api.mendlane.example'),
        'pin-set': [{ pin: pins.map((_) => ({ $: { digest: 'SHA-256' }, _ })) }],
      },
    ],
  });
  expect(info.NSAppTransportSecurity).toEqual({
    ...STRICT,
    NSPinnedDomains: {
      'api.mendlane.example': {
        NSPinnedLeafIdentities: pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin })),
      },
    },
  });
});

test.each([
  ['no address', { EXPO_PUBLIC_API_URL: undefined }, 'Set EXPO_PUBLIC_API_URL'],
  ['a cleartext address', { EXPO_PUBLIC_API_URL: 'http://mendlane.example' }, 'must be https://'],
  ['an address with a path', { EXPO_PUBLIC_API_URL: 'https://mendlane.example/v1' }, 'no more'],
  ['a backup that is the same key', { TLS_PINS: `${LIVE},${LIVE}` }, 'backup key'],
  ['a pin cut short', { TLS_PINS: `${LIVE},${BACKUP.slice(1)}` }, 'not a SHA-256 hash'],
  ['a pin of no key', { TLS_PINS: `${LIVE},${NOTHING}` }, 'empty input'],
  [
    'pins for an IP address',
    { TLS_PINS: `${LIVE},${BACKUP}`, EXPO_PUBLIC_API_URL: 'https://192.0.2.7' },
    'public host name',
  ],
])('%s stops the build', async (_, env, cause) => {
  await expect(prebuild(env)).rejects.toThrow(cause);
});
