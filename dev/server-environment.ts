import type { TlsFiles } from './tls-files';

export interface ServerSetup {
  host: string;
  port: number;
  publicUrl: string;
  databaseUrl: string;
  poolSize: number;
  smtpUrl: string;
  authSecret: string;
  tls: TlsFiles;
  /** The folder of a build other than dist/. */
  release?: string;
  /** The path of a Node other than this one. */
  node?: string;
  heapMegabytes?: number;
  rateLimitFactor?: number;
}

/** For tests and benchmarks, in which one client does the work of thousands. */
export const AMPLE_RATES = { rateLimitFactor: 10_000 };

/** The server has no development mode. It gets the settings of any deployment, with local values. */
export const serverEnvironment = (setup: ServerSetup): Record<string, string> => ({
  HOST: setup.host,
  PORT: String(setup.port),
  PUBLIC_URL: setup.publicUrl,
  DATABASE_URL: setup.databaseUrl,
  DATABASE_POOL_SIZE: String(setup.poolSize),
  SMTP_URL: setup.smtpUrl,
  MAIL_FROM: 'Mendlane <hello@mendlane.test>',
  AUTH_SECRET: setup.authSecret,
  TLS_CERT_FILE: setup.tls.certFile,
  TLS_KEY_FILE: setup.tls.keyFile,
  NODE_EXTRA_CA_CERTS: setup.tls.caFile,
  RATE_LIMIT_FACTOR: String(setup.rateLimitFactor ?? 1),
  ...(setup.heapMegabytes && { NODE_OPTIONS: `--max-old-space-size=${setup.heapMegabytes}` }),
});
