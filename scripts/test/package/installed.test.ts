import { randomUUID } from 'node:crypto';
import { mkdtemp, realpath, rm } from 'node:fs/promises';
import type { ClientHttp2Session } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { glob } from 'tinyglobby';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { version } from '../../../package.json';
import { readPdf } from '../../../server/test/support/pdf';
import { startMigratedPostgres } from '../../../test/support/migrated-postgres';
import { startTestPostgres } from '../../../test/support/postgres';
import { refuseDevTraces } from '../../checks/dev-traces';
import { answerOf, deploy } from './deploy';
import { install, pack, run, snapshot } from './install';

const TOOLCHAIN =
  '{expo,react,react-native,metro,typescript,tsx,esbuild,smtp-server,@electric-sql/*}';

let scratch: string;
let tarball: string;

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'mendlane-package-'));
  tarball = await pack(scratch);
  return () => rm(scratch, { recursive: true });
});

const INSTALLS = [
  { name: 'locally, on an empty database', source: async () => tarball, start: startTestPostgres },
  { name: 'globally', source: async () => tarball, global: true },
  // This one installs the whole toolchain and builds from nothing, which takes minutes.
  {
    name: 'from git',
    source: () => snapshot(scratch),
    skip: process.env.MENDLANE_TEST_GIT_INSTALL !== 'required',
  },
];

for (const { name, source, global, skip, start = startMigratedPostgres } of INSTALLS) {
  describe(`installed ${name}`, { skip }, () => {
    let folder: string;
    let command: string;
    let service: Awaited<ReturnType<typeof deploy>>;
    let session: ClientHttp2Session;

    const call = (path: string, token = '', headers = {}) =>
      session.request({ ':path': path, authorization: `Bearer ${token}`.trim(), ...headers });
    const get = (path: string, token?: string) => answerOf(call(path, token));

    beforeAll(async () => {
      folder = join(scratch, name);
      command = await install(await source(), folder, { global });
      service = await deploy(command, folder, await start());
      return service.destroy;
    });

    beforeEach(() => {
      session = service.connect();
      return () => session.destroy();
    });

    test('it holds the build and the manual, and no toolchain or local run', async () => {
      const home = join(await realpath(command), '../../..');
      const expected = ['dist/{server,web,data,fonts}/**', 'node_modules/**', '{,docs/}*.md'];
      expect(await glob('**', { cwd: home, dot: true, ignore: expected })).toEqual([
        'package.json',
      ]);
      expect(await glob(`**/node_modules/${TOOLCHAIN}/package.json`, { cwd: folder })).toEqual([]);
      await refuseDevTraces(join(home, 'dist'));
    });

    test('it gives its version, commands and settings', async () => {
      expect(await run(command, ['--version'], folder)).toBe(version);
      expect(await run(command, ['--help'], folder)).toMatch(
        /serve.*check.*places.*required +DATABASE_URL.*optional.*PORT/s,
      );
    });

    test('it serves the web app, with every file that the page names', async () => {
      const page = String((await get('/app/')).body);
      const files = page.match(/(?<=(src|href)=")\/app\/[^"]+/g) ?? [];
      expect(files).toContainEqual(expect.stringMatching(/\.js$/));
      for (const file of [...files, '/app/service-worker.js']) {
        const { status, type } = await get(file);
        expect([status, type], file).toEqual([200, expect.not.stringContaining('html')]);
      }
    });

    test('a customer finds a town, books with a photo and gets the record as a PDF', async () => {
      const { given } = service;
      const [customer, shop] = await Promise.all([given.customer(), given.shop()]);
      const [town] = (await customer.get('/places?q=new+york')).items;
      const nearby = await customer.get(`/shops?lat=${town.lat}&lng=${town.lng}`);
      expect(nearby.items).toMatchObject([{ id: shop.id }]);

      const create = { width: 64, height: 48, channels: 3, background: 'teal' } as const;
      const form = new FormData();
      form.set('id', randomUUID());
      form.set(
        'photo',
        new Blob([await sharp({ create }).jpeg().toBuffer()], { type: 'image/jpeg' }),
      );
      const photoPaths = [(await customer.post('/photos', form)).path];

      // Each word needs another of the bundled fonts.
      const issue = 'Flickers 屏幕 화면 จอแตก شاشة';
      const { id } = await given.repair({ customer, shop, issue, photoPaths, status: 'collected' });
      const { body } = await get(`/repairs/${id}/record.pdf`, customer.token);
      expect((await readPdf(body)).text).toContain(issue);
    });

    test('on SIGTERM it answers a held call, finishes one under way and exits', async () => {
      const { given, server, exited } = service;
      const [customer, shop] = await Promise.all([given.customer(), given.shop()]);
      const { id } = await given.repair({ customer, shop });
      const { since } = await customer.get('/repairs');
      const message = JSON.stringify({ id: randomUUID(), body: 'Sent during a restart' });

      const held = get(`/repairs?wait=25&since=${since}`, customer.token);
      const sending = call(`/repairs/${id}/messages`, customer.token, {
        ':method': 'POST',
        'content-type': 'application/json',
      });
      sending.write(message.slice(0, 10));
      // Calls on one connection arrive in order, so the server now has both.
      await get('/health');
      server.kill('SIGTERM');

      expect(JSON.parse(String((await held).body))).toMatchObject({ items: [], since });
      expect((await answerOf(sending.end(message.slice(10)))).status).toBe(201);
      expect(await exited).toEqual([0, null]);
    });
  });
}
