import { emailField } from '@mendlane/domain';
import * as z from 'zod';
import { parseDatabaseUrl, SSL_MODES } from './db/url';
import { inEnglish } from './i18n';
import { parseSmtpUrl } from './mail/url';

const SECRET_CHARS = 32;
const WEAK_NODE_FLAGS = /--tls[-_](min[-_]v1\.[01]|cipher[-_]list|keylog)/;
const SHA256_FINGERPRINT = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;
const ASKS_FOR_LESS = 'asks for less than verified TLS. Unset it';

const required = (what: string) => z.string(`is not set. Give ${what}.`);

const wholeNumber = (min: number, max: number) => {
  const problem = `must be a whole number from ${min} to ${max}.`;
  return z.coerce.number(problem).int(problem).min(min, problem).max(max, problem);
};

const url = (protocol: RegExp, example: string) =>
  required(`a URL like ${example}`).pipe(
    z.url({ protocol, hostname: /./, error: `must be a URL like ${example}.` }),
  );

/** Judged by the parser that will connect with it, so that nothing in it is dropped unseen. */
const serviceUrl = (scheme: RegExp, example: string, parse: (url: string) => unknown) =>
  required(`a URL like ${example}`)
    .trim()
    .regex(scheme, { error: `must be a URL like ${example}.`, abort: true })
    .superRefine((value, context) => {
      try {
        parse(value);
      } catch (error) {
        context.addIssue(error instanceof Error ? error.message : String(error));
      }
    });

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const settingsSchema = z.object({
  DATABASE_URL: serviceUrl(
    /^postgres(ql)?:\/\//i,
    'postgres://user:password@host/mendlane',
    parseDatabaseUrl,
  ),
  DATABASE_POOL_SIZE: wholeNumber(1, 500).default(10),
  SMTP_URL: serviceUrl(/^smtps?:\/\//i, 'smtp://user:password@host:587', parseSmtpUrl),
  MAIL_FROM: required('the address that e-mail comes from').includes('@', {
    error: 'must hold an e-mail address.',
  }),
  TLS_CERT_FILE: required('the path of the certificate chain, as PEM'),
  TLS_KEY_FILE: required('the path of the private key, as PEM'),
  PUBLIC_URL: url(/^https$/, 'https://repairs.example.com'),
  AUTH_SECRET: required(`${SECRET_CHARS} or more random characters`).min(
    SECRET_CHARS,
    `must have at least ${SECRET_CHARS} characters.`,
  ),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(8443),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxySchema.safeParse(entry.trim()).success),
      'must list the proxies’ addresses or ranges, like 10.0.0.0/8.',
    )
    .optional(),
  RATE_LIMIT_FACTOR: wholeNumber(1, 1_000_000).default(1),
  SUPPORT_EMAIL: emailField.optional(),
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be the ten letters and digits of an Apple team.')
    .optional(),
  APP_STORE_ID: z
    .string()
    .trim()
    .regex(/^\d+$/, 'must be the digits of the app’s Apple ID.')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().match(/[^\s,]+/g) ?? [list])
    .refine(
      (prints) => prints.every((print) => SHA256_FINGERPRINT.test(print)),
      'must list SHA-256 fingerprints, each 32 pairs like 14:6D:E9, separated by commas.',
    )
    .optional(),
});

/** Node's and Postgres's own switches. Whoever sets one expects an effect, and is told at once. */
const tlsSwitchesSchema = z.object({
  NODE_TLS_REJECT_UNAUTHORIZED: z
    .literal('1', `${ASKS_FOR_LESS}, and name a private authority in NODE_EXTRA_CA_CERTS.`)
    .optional(),
  NODE_OPTIONS: z
    .string()
    .refine(
      (flags) => !WEAK_NODE_FLAGS.test(flags),
      'would weaken TLS. Remove --tls-min-v1.0, --tls-min-v1.1, --tls-cipher-list and --tls-keylog.',
    )
    .optional(),
  PGSSLMODE: z.enum(SSL_MODES, `${ASKS_FOR_LESS}, or make it verify-full.`).optional(),
  PGREQUIRESSL: z.literal('1', `${ASKS_FOR_LESS}.`).optional(),
  PGSSLMINPROTOCOLVERSION: z
    .literal('TLSv1.2', 'cannot move the minimum from TLS 1.2. Unset it.')
    .optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  readonly faults: string[];

  constructor(faults: string[]) {
    super(['The settings need another look:', ...faults].join('\n  '));
    this.faults = faults;
  }
}

const databaseSchema = settingsSchema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true });
const listenerSchema = settingsSchema.pick({
  TLS_CERT_FILE: true,
  TLS_KEY_FILE: true,
  PUBLIC_URL: true,
  TRUST_PROXY: true,
});

export const readSettings = (environment: Environment): Settings =>
  read(settingsSchema.extend(tlsSwitchesSchema.shape), environment);

export const readImportSettings = (environment: Environment) =>
  read(databaseSchema.extend(tlsSwitchesSchema.shape), environment);

export const readDatabaseSettings = (environment: Environment) => read(databaseSchema, environment);

export const readListenerSettings = (environment: Environment) => read(listenerSchema, environment);

export const readMailSettings = (environment: Environment) =>
  read(settingsSchema.pick({ SMTP_URL: true }), environment);

/** Throws one error that names every fault. A blank variable counts as unset. */
function read<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SettingsError(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${inEnglish(message)}`),
  );
}
