import { constants } from 'node:crypto';
import type { ConnectionOptions, SecureContextOptions } from 'node:tls';

/** For every hop: forward-secret AEAD suites only, and no renegotiation. */
export const STRONG_TLS = {
  minVersion: 'TLSv1.2',
  ciphers: 'ECDHE+AESGCM:ECDHE+CHACHA20',
  secureOptions: constants.SSL_OP_NO_RENEGOTIATION,
} as const satisfies SecureContextOptions;

/** For outgoing hops. Spelt out, so that NODE_TLS_REJECT_UNAUTHORIZED cannot turn checking off. */
export const VERIFIED_TLS = {
  ...STRONG_TLS,
  rejectUnauthorized: true,
} as const satisfies ConnectionOptions;
