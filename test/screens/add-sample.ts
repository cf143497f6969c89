// `tsx add-sample.ts FOLDER TIME` leaves there the files of a database with the sample up to then.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fillWithSample } from '../../dev/sample/create-database';
import { runSql } from '../../dev/sql';
import { ensureTlsFiles } from '../../dev/tls-files';
import { keepDatabase } from '../support/kept-database';
import { startMigratedPostgres } from '../support/migrated-postgres';

const [folder = '', time = ''] = process.argv.slice(2);

await keepDatabase(folder, startMigratedPostgres, async (url) => {
  const tlsFolder = await mkdtemp(join(tmpdir(), 'mendlane-sample-'));
  const tls = await ensureTlsFiles(tlsFolder);
  const authSecret = randomBytes(32).toString('hex');
  await fillWithSample(url, { tls, authSecret }, new Date(time)).finally(() =>
    rm(tlsFolder, { recursive: true }),
  );
  // Or each copy would be vacuumed.
  await runSql(url, 'vacuum analyze');
});
