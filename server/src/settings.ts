import { emailField } from '@mendlane/domain';
import * as z from 'zod';

const SECRET_CHARS = 32;

const required = (what: string) => z.string(`is not set. Give ${what}.`);

const wholeNumber = (min: number, max: number) => {
  const problem = `must be a whole number from ${min} to ${max}.`;
  return z.coerce.number(problem).int(problem).min(min, problem).max(max, problem);
};

const url = (protocol: RegExp, example: string) =>
  required(`a URL like ${example}`).pipe(
    z.url({ protocol, hostname: /./, error: `must be a URL like ${example}.` }),
  );

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsSchema = z.object({
  // Not `url`: Postgres allows a user with no host, which is how a Unix socket is named.
  DATABASE_URL: required('a URL like postgres://user:password@host/mendlane').regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://.',
  ),
  DATABASE_POOL_SIZE: wholeNumber(1, 500).default(10),
  SMTP_URL: url(/^smtps?$/, 'smtp://user:password@host:587'),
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
  SUPPORT_EMAIL: emailField.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

export const readSettings = (environment: Environment): Settings =>
  read(settingsSchema, environment);

export const readDatabaseSettings = (environment: Environment) =>
  read(settingsSchema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true }), environment);

/** Throws one error that names every fault. A blank variable counts as unset. */
function read<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(['The settings need another look:', ...faults].join('\n'));
}
