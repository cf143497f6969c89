import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { DAY_MS, MINUTE_MS } from '@mendlane/domain';
import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import { afterEach, expect, inject, onTestFinished, test } from 'vitest';
import { issueCertificate } from '../../../dev/certificates';
import { readStatus } from '../../src/check/status';
import { CLI } from '../support/cli';
import { openShop } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer({ mailThread: true });
afterEach(() => {
  server.mail.intercept({});
});

async function line(name: string, afterMs = 0, settings = {}) {
  const now = new Date(server.clock.now().getTime() + afterMs);
  const findings = await readStatus({ ...server.environment(), ...settings }, now);
  const { ok, detail } = findings.find((finding) => finding.name === name);
  return `${ok ? 'ok' : 'FAIL'} ${detail}`;
}

function refuseWith(responseCode: number) {
  const refusal = Object.assign(new Error('No'), { responseCode });
  server.mail.intercept({ recipient: () => Promise.reject(refusal) });
}

test('a quiet service needs no attention', async () => {
  expect(await readStatus(server.environment(), server.clock.now())).toEqual(
    Object.entries({
      Queues: /^nothing due; \d+ for later$/,
      Mail: /^0 to be tried again; 0 given up/,
      Erasures: /^0 to come, 0 late$/,
      Shops: /^none/,
      Reviews: /^none/,
      Storage: /^\d+ MB in all, \d+ [kM]B in \w+, /,
      TLS: /expires on \d{4}-\d\d-\d\d$/,
    }).map(([name, detail]) => ({ name, ok: true, detail: expect.stringMatching(detail) })),
  );
});

test('stuck mail ages from when it was first due, and lost mail counts for a day', async () => {
  const { book } = await openShop(server);
  await server.dueJobsDone('approval-mail');
  refuseWith(451);
  await book();
  for (const wait of [0, 10 * MINUTE_MS]) {
    server.clock.advance(wait);
    await server.dueMailSent();
  }
  expect(await line('Queues')).toContain('ok 1 due in update-mail, for up to 10 minutes');
  expect(await line('Queues', 5 * MINUTE_MS)).toContain('FAIL');

  refuseWith(550);
  await server.visitor().post('/auth/code', { email: 'mistyped@example.com' });
  await server.dueJobsDone('sign-in-code');
  expect(await line('Mail')).toContain('ok 1 to be tried again; 1 given up');
  server.clock.advance(MINUTE_MS);
  await server.dueMailSent();
  expect(await line('Mail')).toContain('FAIL 0 to be tried again; 2 given up');
  expect(await line('Mail', DAY_MS)).toContain('ok 0 to be tried again; 0 given up');
});

test('a shop and an erasure need attention once they have waited for a day', async () => {
  const { shopId, customer, approve } = await openShop(server);
  await approve(false);
  await sql`update shops set suspended = false where id = ${shopId}`.execute(server.db);
  await customer.post('/me/deletion');

  expect(await line('Shops')).toContain('ok 1 awaiting approval');
  expect(await line('Shops', DAY_MS)).toBe('FAIL 1 awaiting approval, for up to 1 day');
  expect(await line('Erasures', 7 * DAY_MS)).toBe('ok 1 to come, 0 late');
  expect(await line('Erasures', 8 * DAY_MS)).toBe('FAIL 1 to come, 1 late');
});

test('a reported review needs attention after a day', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const { id } = await repairIn('collected');
  await customer.put(`/repairs/${id}/review`, { stars: 1 });
  await staff.put(`/repairs/${id}/review/report`, { reason: 'off_topic' });
  expect(await line('Reviews')).toContain('ok 1 reported');
  expect(await line('Reviews', DAY_MS)).toBe('FAIL 1 reported, for up to 1 day');
});

test('the command exits with 1 for a certificate near its end', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'mendlane-status-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const files = { TLS_CERT_FILE: join(folder, 'cert'), TLS_KEY_FILE: join(folder, 'key') };
  const notAfter = addDays(new Date(), 5);
  const { cert, key } = await issueCertificate(inject('authority'), {
    hosts: ['mendlane.example'],
    notAfter,
  });
  await Promise.all([writeFile(files.TLS_CERT_FILE, cert), writeFile(files.TLS_KEY_FILE, key)]);

  const env = { ...process.env, ...server.environment(), ...files };
  const command = [CLI, 'status'];
  await expect(promisify(execFile)(process.execPath, command, { env })).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/^ok +Storage .*\nFAIL +TLS +the certificate expires in 5 days/m),
  });
}, 90_000);
