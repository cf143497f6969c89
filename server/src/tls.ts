import { constants } from 'node:crypto';
import type { ConnectionOptions, SecureContextOptions } from 'node:tls';

// Mozilla's intermediate profile, less its DHE suites.
const SUITES = [
  'TLS_AES_128_GCM_SHA256',
  'TLS_AES_256_GCM_SHA384',
  'TLS_CHACHA20_POLY1305_SHA256',
  'ECDHE-ECDSA-AES128-GCM-SHA256',
  'ECDHE-RSA-AES128-GCM-SHA256',
  'ECDHE-ECDSA-AES256-GCM-SHA384',
  'ECDHE-RSA-AES256-GCM-SHA384',
  'ECDHE-ECDSA-CHACHA20-POLY1305',
  'ECDHE-RSA-CHACHA20-POLY1305',
];
const NO_SHORT_KEYS_OR_SHA1 = '@SECLEVEL=2';

export const POST_QUANTUM_GROUP = 'X25519MLKEM768';
/** Node 24 has this OpenSSL. An older one refuses a whole list that names the group. */
export const HAS_POST_QUANTUM =
  process.versions.openssl.localeCompare('3.5', 'en', { numeric: true }) >= 0;

/** What stands before the slash wins whenever both sides have it. A client sends the starred keys. */
const groupsWith = (curves: string) =>
  HAS_POST_QUANTUM ? `*${POST_QUANTUM_GROUP}/*${curves}` : curves;

/** For every hop. Whatever were left to a default, a Node flag or OpenSSL's config could change. */
const STRONG_TLS = {
  minVersion: 'TLSv1.2',
  maxVersion: 'TLSv1.3',
  ciphers: [...SUITES, NO_SHORT_KEYS_OR_SHA1].join(':'),
  secureOptions: constants.SSL_OP_NO_RENEGOTIATION,
} as const satisfies SecureContextOptions;

export const LISTENER_TLS = {
  ...STRONG_TLS,
  ecdhCurve: groupsWith('X25519:P-256:P-384'),
  // Every suite is strong, and only a phone knows which one its chip runs fastest.
  honorCipherOrder: false,
} as const satisfies SecureContextOptions;

/** For outgoing hops. Spelt out, so that NODE_TLS_REJECT_UNAUTHORIZED cannot turn checking off. */
export const VERIFIED_TLS = {
  ...STRONG_TLS,
  ecdhCurve: groupsWith('X25519:P-256:P-384:P-521:X448'),
  rejectUnauthorized: true,
} as const satisfies ConnectionOptions;

/** No option overrides this flag of Node's. */
export function refuseKeyLogging(): void {
  if (process.execArgv.some((flag) => /^--tls[-_]keylog/.test(flag))) {
    throw new Error('Remove --tls-keylog: its file would unlock every connection.');
  }
}
