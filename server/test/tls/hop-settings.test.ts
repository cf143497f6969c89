import { expect, test } from 'vitest';
import { parseDatabaseUrl } from '../../src/db/url';
import { readImportSettings, readSettings } from '../../src/settings';

const DATABASE_URL = 'postgres://ada:hunter2@db.example/mendlane';
const SMTP_URL = 'smtp://ada:hunter2@mail.example';
const GOOD = {
  DATABASE_URL,
  SMTP_URL,
  MAIL_FROM: 'hello@mendlane.example',
  TLS_CERT_FILE: 'cert.pem',
  TLS_KEY_FILE: 'key.pem',
  PUBLIC_URL: 'https://mendlane.example',
  AUTH_SECRET: 'a secret of thirty-two characters or more',
};

function refusalOf(changes: Record<string, string>) {
  try {
    readSettings({ ...GOOD, ...changes });
    return 'accepted';
  } catch (error) {
    expect(String(error)).not.toContain('hunter');
    return String(error);
  }
}

test.each([
  ...['disable', 'allow', 'prefer', 'no-verify', 'verify-ca', ''].map((mode) => `sslmode=${mode}`),
  'sslmode=require&sslmode=disable',
  'ssl=0',
  'ssl=false',
  'ssl=no-verify',
  'uselibpqcompat=true&sslmode=require',
  'ssl_min_protocol_version=TLSv1',
  'sslrootcert=missing.pem',
  'channel_binding=disable',
  'SSLMODE=disable',
  'statement_timeout=5',
  'constructor=1',
])('DATABASE_URL?%s is refused by name', (query) => {
  expect(refusalOf({ DATABASE_URL: `${DATABASE_URL}?${query}` })).toContain(
    `DATABASE_URL sets ${query.split('=')[0]}`,
  );
});

test.each([
  '',
  '?sslmode=require',
  '?sslmode=verify-full&sslrootcert=system',
  '?ssl=true',
  '?sslmode=require&channel_binding=require',
])('DATABASE_URL%s is accepted and verified', (query) => {
  expect(refusalOf({ DATABASE_URL: ` ${DATABASE_URL}${query}\n` })).toBe('accepted');
  expect(parseDatabaseUrl(DATABASE_URL + query).ssl).toMatchObject({ rejectUnauthorized: true });
});

test('only a Unix socket goes without TLS', () => {
  expect(parseDatabaseUrl('postgres://ada@/db?host=/run/pg&sslmode=disable').ssl).toBe(false);
  expect(parseDatabaseUrl('postgres://ada@%2Frun%2Fpg/db').ssl).toBe(false);
  expect(parseDatabaseUrl('postgres://ada@%2Frun%2Fpg/db?host=localhost').ssl).toBeTruthy();
  expect(parseDatabaseUrl('postgres://ada@[::1]/db')).toMatchObject({
    host: '::1',
    ssl: { rejectUnauthorized: true },
  });
  expect(refusalOf({ DATABASE_URL: 'postgres:///db?host=/run/pg&sslmode=require' })).toContain(
    'a Unix socket has no TLS',
  );
  expect(refusalOf({ DATABASE_URL: 'postgres:///db' })).toContain('names no host');
});

test.each([
  'ignoreTLS=true',
  'requireTLS=false',
  'opportunisticTLS=true',
  'secured=true',
  'secure=true',
  'tls.rejectUnauthorized=false',
  'tls.servername=other.example',
  'proxy=other.example',
  'pool=true',
])('SMTP_URL?%s is refused by name', (query) => {
  expect(refusalOf({ SMTP_URL: `${SMTP_URL}?${query}` })).toContain(
    `SMTP_URL sets ${query.split('=')[0]}`,
  );
});

test.each([
  ['NODE_TLS_REJECT_UNAUTHORIZED', '0'],
  ['NODE_OPTIONS', '--enable-source-maps --tls-min-v1.0'],
  ['NODE_OPTIONS', '--tls-keylog=keys.log'],
  ['PGSSLMODE', 'prefer'],
  ['PGSSLMODE', 'no-verify'],
  ['PGREQUIRESSL', '0'],
  ['PGSSLMINPROTOCOLVERSION', 'TLSv1'],
])('%s=%s stops the server and the import', (name, value) => {
  expect(refusalOf({ [name]: value })).toContain(name);
  expect(() => readImportSettings({ DATABASE_URL, [name]: value })).toThrow(name);
});

test.each(['12?hunter=2', '12/hunter', '12#hunter', 'hunter?2'])(
  'the unescaped password %s is not echoed',
  (password) => {
    expect(refusalOf({ DATABASE_URL: DATABASE_URL.replace('hunter2', password) })).toContain(
      'percent-encode',
    );
    expect(refusalOf({ SMTP_URL: SMTP_URL.replace('hunter2', password) })).toContain(
      'percent-encode',
    );
  },
);

test('the tail of a password parameter is not echoed', () => {
  expect(refusalOf({ DATABASE_URL: 'postgres://db.example/db?password=a&hunter' })).toContain(
    'an unknown parameter',
  );
});
