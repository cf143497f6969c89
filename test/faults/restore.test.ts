import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import type { Feed } from '@mendlane/domain';
import { randomLcg } from 'd3-random';
import { extractText } from 'unpdf';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Person } from '../../dev/accounts';
import { createApiClient, type Endpoint } from '../../dev/api-client';
import { runSql } from '../../dev/sql';
import { printed } from '../../server/test/support/manual';
import { createGiven } from '../support/given';
import { findPostgresPrograms } from '../support/installed-postgres';
import { startTestPostgres, testDatabaseKind, type TestPostgres } from '../support/postgres';
import { startStack, type Stack } from '../support/stack';
import { persistentClient } from './support/deployment';
import { openWire } from './support/wire';
import { playRepair, type Acknowledged } from './support/write-load';

async function runAsPrinted(title: string, database: TestPostgres, cwd: string) {
  const env = {
    PATH: [findPostgresPrograms(), process.env.PATH].join(delimiter),
    DATABASE_URL: database.url,
  };
  await promisify(execFile)('/bin/sh', ['-ec', printed(title)], { cwd, env });
}

async function download(server: Endpoint, { token }: Person, url: string) {
  const wire = openWire(server);
  const { status, bytes } = await wire.send({ url, token }).finally(wire.close);
  expect(status, url).toBe(200);
  return bytes;
}

describe.skipIf(testDatabaseKind() === 'embedded')('a dump restored into a new cluster', () => {
  let stack: Stack;
  let empty: TestPostgres;
  let restored: Awaited<ReturnType<Stack['addServer']>>;
  let given: ReturnType<typeof createGiven>;
  let shop: Awaited<ReturnType<typeof given.shop>>;
  let customer: Person;
  let record: Acknowledged;
  const cursors = { atDump: '', newer: '' };

  const there = (person: Person) => ({ ...person, ...createApiClient(restored, person.token) });

  beforeAll(async () => {
    [stack, empty] = await Promise.all([startStack(), startTestPostgres()]);
    given = createGiven(stack);
    [shop, customer] = [await given.shop(), await given.customer()];
    const clientOf = (person: Person) =>
      persistentClient([stack], person, AbortSignal.timeout(120_000));
    const clients = { customer: clientOf(customer), staff: clientOf(shop.owner) };
    record = await playRepair({ ...clients, shop, random: randomLcg(1), onWrite: () => undefined });
    await shop.owner.post(`/repairs/${record.id}/addenda`, {
      id: randomUUID(),
      body: 'Naïve 修理 🔧',
    });
    cursors.atDump = (await shop.owner.get<Feed>('/repairs')).since;

    const folder = await mkdtemp(join(tmpdir(), 'mendlane-dump-'));
    await runAsPrinted('Back up', stack.database, folder);
    await given.repair({ customer: await given.customer(), shop });
    cursors.newer = (await shop.owner.get<Feed>('/repairs')).since;
    await runAsPrinted('Restore', empty, folder);
    await rm(folder, { recursive: true });
    restored = await stack.addServer({ databaseUrl: empty.url });
  }, 400_000);

  afterAll(async () => {
    await stack.destroy();
    await empty.destroy();
  });

  test('serves the same records, threads and photos to the same session', async () => {
    const photos = [
      ...record.photoPaths,
      ...record.messages.flatMap(({ photoPath }) => photoPath ?? []),
    ];
    expect(record.messages).not.toEqual([]);
    for (const url of [
      ...[
        '/me',
        '/devices',
        '/records',
        '/records?q=thinkpad',
        '/records.csv',
        '/places?q=Brooklyn',
      ],
      '/shops/map?west=-80&south=35&east=-70&north=45&zoom=3',
      `/repairs/${record.id}`,
      `/repairs/${record.id}/messages`,
      ...photos.flatMap((path) => [path, `${path}?size=thumbnail`]),
    ]) {
      expect(await download(restored, customer, url), url).toEqual(
        await download(stack, customer, url),
      );
    }
  });

  test('prints the same service record', async () => {
    async function printed(server: Endpoint) {
      const pdf = await download(server, customer, `/repairs/${record.id}/record.pdf`);
      return (await extractText(new Uint8Array(pdf), { mergePages: true })).text;
    }
    const original = await printed(stack);
    expect(original).toContain(record.reference);
    expect(await printed(restored)).toBe(original);
  });

  test('keeps closed records frozen', async () => {
    const moved = await there(shop.owner).send('POST', `/repairs/${record.id}/status`, {
      to: 'ready',
    });
    expect(moved.status).toBe(409);
    for (const statement of [
      `update repairs set issue = 'Something else' where id = $1`,
      `update messages set body = 'Something else' where repair_id = $1`,
      'delete from status_events where repair_id = $1',
    ]) {
      await expect(runSql(empty.url, statement, [record.id])).rejects.toThrow(/closed/);
    }
  });

  test('resumes an older cursor, and starts a full sync for one newer than the dump', async () => {
    const { get } = there(shop.owner);
    expect(await get(`/repairs?since=${cursors.newer}`)).toMatchObject({ reset: true, items: [] });

    const { id, reference } = await given.repair({ customer: there(customer), shop });
    const items = [{ id }];
    expect(await get(`/repairs?since=${cursors.newer}`)).toMatchObject({ reset: true, items });
    expect(await get(`/repairs?since=${cursors.atDump}`)).toMatchObject({ reset: false, items });
    await stack.mail.next(shop.owner.user.email, ({ subject }) => subject.endsWith(reference));
  });
});
