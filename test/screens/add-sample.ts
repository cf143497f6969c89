// `tsx add-sample.ts DATABASE_URL TLS_FOLDER`. A program of its own, because the sample runs the
// server's source, whose JSON imports Playwright cannot load.
import { randomBytes } from 'node:crypto';
import { fillWithSample } from '../../dev/sample/create-database';
import { ensureTlsFiles } from '../../dev/tls-files';

const [databaseUrl = '', tlsFolder = ''] = process.argv.slice(2);

await fillWithSample(databaseUrl, {
  tls: await ensureTlsFiles(tlsFolder),
  authSecret: randomBytes(32).toString('hex'),
});
