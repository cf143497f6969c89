import { createHash } from 'node:crypto';
import { isIP } from 'node:net';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface Settings {
  /** Only the web app is built without one. */
  apiHost?: string;
  tlsPins?: string;
  development: boolean;
}

type Policy = ReturnType<typeof policyOf>;

// OkHttp and curl print a pin with this prefix.
const PIN = /^(?:sha256\/{1,2})?([A-Za-z\d+/]{43}=)$/;
// What a pipeline of openssl commands prints when an early one fails.
const HASH_OF_NOTHING = createHash('sha256').digest('base64');
// The last is the computer as Android's emulator sees it.
const METRO_HOSTS = ['localhost', '127.0.0.1', '10.0.2.2'];
const RESOURCE = 'xml/network_security_config';

function readPin(text: string) {
  const pin = PIN.exec(text)?.[1];
  if (!pin) throw new Error(`TLS_PINS: "${text}" is not a SHA-256 hash in base64.`);
  if (pin === HASH_OF_NOTHING) throw new Error(`TLS_PINS: "${text}" is the hash of empty input.`);
  return pin;
}

function policyOf({ apiHost: host, tlsPins = '', development }: Settings) {
  if (!host) throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of your server.');
  const pins = [...new Set(tlsPins.match(/[^\s,]+/g)?.map(readPin))];
  if (pins.length === 1) {
    throw new Error('TLS_PINS needs a second, backup key, or losing one would lock every app out.');
  }
  if (pins.length > 0 && (isIP(host) || !host.includes('.') || host.endsWith('.local'))) {
    throw new Error(`TLS_PINS needs a public host name in EXPO_PUBLIC_API_URL, not "${host}".`);
  }
  return { host, pins, development };
}

function appTransportSecurity({ host, pins, development }: Policy) {
  const NSPinnedLeafIdentities = pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin }));
  return {
    NSAllowsArbitraryLoads: false,
    // Metro serves a development build its code in the clear.
    NSAllowsLocalNetworking: development,
    ...(pins.length > 0 && { NSPinnedDomains: { [host]: { NSPinnedLeafIdentities } } }),
  };
}

const domainConfig = (hosts: string[], cleartextTrafficPermitted: boolean) => ({
  $: { cleartextTrafficPermitted },
  domain: [...new Set(hosts)].map((host) => ({ $: { includeSubdomains: false }, _: host })),
});

function networkSecurityConfig({ host, pins, development }: Policy) {
  const stores = development ? ['system', 'user'] : ['system'];
  // A local run is reached by its IP address, and Metro is on the same computer.
  const metro = domainConfig(isIP(host) ? [...METRO_HOSTS, host] : METRO_HOSTS, true);
  const pinned = {
    ...domainConfig([host], false),
    'pin-set': { pin: pins.map((pin) => ({ $: { digest: 'SHA-256' }, _: pin })) },
  };
  return {
    'network-security-config': {
      'base-config': {
        $: { cleartextTrafficPermitted: false },
        'trust-anchors': { certificates: stores.map((src) => ({ $: { src } })) },
      },
      'domain-config': [...(development ? [metro] : []), ...(pins.length > 0 ? [pinned] : [])],
    },
  };
}

/** Has each platform forbid cleartext and check pins, for every library in the app. */
const withSecureTransport: ConfigPlugin<Settings> = (config, settings) => {
  config = withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = appTransportSecurity(policyOf(settings));
    return mod;
  });
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@${RESOURCE}`;
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      const xml = networkSecurityConfig(policyOf(settings));
      await XML.writeXMLAsync({ path: join(folder, `${RESOURCE}.xml`), xml });
      return mod;
    },
  ]);
};

export default withSecureTransport;
