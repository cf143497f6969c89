import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile } from 'node:fs/promises';
import type { IncomingMessage, RequestListener } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import { createAuthority, issueCertificate, type Credentials } from '../../dev/certificates';
import { CHEAPER_PAGES } from '../support/cheaper-pages';
import { test as base, expect } from '../support/fixtures';
import type { Stack } from '../support/stack';
import { button, control, field, shown } from '../support/steps';

const INSECURE = 'its certificate may not be valid';
const TYPED = 'The charger is in the bag.';

// Elsewhere Chromium cannot be given the test's CA, and calls every bad certificate untrusted.
const canTrustCa = process.platform === 'linux' && !spawnSync('certutil').error;

const test = base.extend({
  launchOptions: [
    async ({ launchOptions, stack }, use) => {
      if (!canTrustCa) return use(launchOptions);
      const HOME = dirname(stack.tls.caFile);
      const store = join(HOME, '.pki/nssdb');
      const certutil = (...args: string[]) =>
        execFileSync('certutil', ['-d', `sql:${store}`, ...args]);
      await mkdir(store, { recursive: true });
      certutil('-N', '--empty-password');
      certutil('-A', '-n', 'test', '-t', 'C,,', '-i', stack.tls.caFile);
      await use({ ...launchOptions, args: CHEAPER_PAGES, env: { ...process.env, HOME } });
    },
    { scope: 'worker' },
  ],
});

// Their browser differs, so each worker that took one would start a stack for it alone.
test.describe.configure({ mode: 'default' });

async function listen(credentials: Credentials, port: number, answer: RequestListener) {
  const requests: IncomingMessage[] = [];
  const server = createServer(credentials, answer).on('request', (request) =>
    requests.push(request),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const close = () => once(server.close(), 'close');
  return {
    requests,
    origin: `https://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => Promise.all([close(), server.closeAllConnections()]),
  };
}

/** The real server will not serve a bad certificate, so another takes its port for a while. */
async function inPlaceOf(
  stack: Stack,
  credentials: Credentials,
  answer: RequestListener,
  meanwhile: () => Promise<void>,
) {
  await stack.stopServer();
  const other = await listen(credentials, Number(new URL(stack.origin).port), answer);
  await meanwhile().finally(() => other.stop().then(stack.startServer));
  return other.requests;
}

const FAULTS: [string, string, (ca: Credentials) => Promise<Credentials>][] = [
  [
    'an expired',
    'DATE_INVALID',
    (ca) => issueCertificate(ca, { notAfter: new Date('2020-01-01') }),
  ],
  [
    'another host’s',
    'COMMON_NAME_INVALID',
    (ca) => issueCertificate(ca, { hosts: ['192.168.0.1'] }),
  ],
  [
    'an untrusted',
    'AUTHORITY_INVALID',
    async () => issueCertificate(await createAuthority('Stranger')),
  ],
];

for (const [fault, reason, issue] of FAULTS) {
  test(`${fault} certificate is sent nothing, and nothing is lost`, async ({
    stack,
    given,
    open,
    browserErrors,
  }) => {
    browserErrors.allow(/net::ERR_|status of 503/);
    const [customer, shop] = [await given.customer(), await given.shop()];
    const { id } = await given.repair({ customer, shop, status: 'info_needed' });
    const page = await open(customer, { path: `repairs/${id}` });
    const failures: unknown[] = [];
    page.on('requestfailed', (request) => failures.push(request.failure()?.errorText));
    await field(page, 'Message the shop').fill(TYPED);

    const key = await readFile(join(dirname(stack.tls.caFile), 'ca-key.pem'), 'utf8');
    const certificate = await issue({ cert: stack.tls.ca, key });
    const received = await inPlaceOf(
      stack,
      certificate,
      (_, reply) => reply.end(),
      async () => {
        await button(page, 'Send').click();
        await expect(page.getByRole('status').filter({ hasText: INSECURE })).toBeVisible();
        await expect(shown(page, 'Pending')).toBeVisible();
        await expect(button(page, /anyway|continue|proceed|trust|ignore/i)).toHaveCount(0);
      },
    );
    expect(received).toHaveLength(0);
    expect(failures).toContain(`net::ERR_CERT_${canTrustCa ? reason : 'AUTHORITY_INVALID'}`);

    await expect(shown(page, 'Sent')).toBeVisible({ timeout: 60_000 });
    await expect(control(page, 'list', 'Messages').getByText(TYPED)).toHaveCount(1);
    await expect(page.getByText(INSECURE)).toHaveCount(0);
  });
}

test('a redirect elsewhere carries no token, and its answer signs nobody out', async ({
  stack,
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/net::ERR_|status of (401|503)/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'info_needed' });
  // A phone has no content security policy to stop the redirect first.
  const page = await open(customer, { path: `repairs/${id}`, bypassCSP: true });
  await field(page, 'Message the shop').fill(TYPED);

  const elsewhere = await listen(stack.tls.server, 0, ({ method }, reply) =>
    reply
      .writeHead(method === 'OPTIONS' ? 200 : 401, {
        'access-control-allow-origin': '*',
        'access-control-allow-headers': 'authorization, content-type',
      })
      .end(JSON.stringify({ error: { code: 'signed_out', message: 'Sign in again.' } })),
  );
  const redirect: RequestListener = ({ url }, reply) =>
    reply.writeHead(307, { location: elsewhere.origin + url }).end();
  await inPlaceOf(stack, stack.tls.server, redirect, async () => {
    await button(page, 'Send').click();
    await expect.poll(() => elsewhere.requests.map(({ method }) => method)).toContain('POST');
    await expect(shown(page, 'Pending')).toBeVisible();
  }).finally(elsewhere.stop);
  expect(elsewhere.requests.flatMap(({ headers }) => headers.authorization ?? [])).toEqual([]);

  await expect(shown(page, 'Sent')).toBeVisible({ timeout: 60_000 });
  await expect(control(page, 'list', 'Messages')).toContainText(TYPED);
});
