#!/usr/bin/env node
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { description, version } from '../../package.json';
import { formatFinding, runChecks } from './check/run';
import { runImport } from './features/places/import-command';
import { explain } from './hops/faults';
import { readImportSettings, readSettings } from './settings';
import { startServer } from './start-server';

const SETTINGS_HELP = `
Settings come from the environment:
  required  DATABASE_URL SMTP_URL MAIL_FROM TLS_CERT_FILE TLS_KEY_FILE PUBLIC_URL AUTH_SECRET
  optional  HOST PORT TRUST_PROXY SUPPORT_EMAIL DATABASE_POOL_SIZE`;

const besideProgram = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const DATA_DIR = besideProgram('../data');

async function serve() {
  const server = await startServer(readSettings(process.env), {
    dataDir: DATA_DIR,
    fontsDir: besideProgram('../fonts'),
    webDir: besideProgram('../web'),
  });
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  server.app.log.info('finishing requests, then stopping');
  await server.close();
}

async function check() {
  const findings = await runChecks(process.env);
  process.stdout.write(findings.map(formatFinding).join(''));
  const failed = findings.filter(({ ok }) => !ok);
  if (failed.length > 0) throw new Error(`${failed.length} of ${findings.length} checks failed.`);
}

async function importPlaces(file: string) {
  await runImport(file, readImportSettings(process.env), DATA_DIR).catch((cause: unknown) => {
    throw new Error(`Nothing was imported from ${file}`, { cause });
  });
}

program.name('mendlane').description(description).version(version);
program
  .command('serve')
  .description('bring the database up to date, then serve the API and the web app over HTTPS')
  .addHelpText('after', SETTINGS_HELP)
  .action(serve);
program
  .command('check')
  .description('try the settings, certificate, database and mail server; change and send nothing')
  .addHelpText('after', SETTINGS_HELP)
  .action(check);
program
  .command('places')
  .description('manage the towns and postcodes that search and geocoding use')
  .command('import')
  .description('add or update postcodes, all or nothing; running servers use them at once')
  .argument('<file>', 'an unpacked file from https://download.geonames.org/export/zip/')
  .addHelpText('after', '\nIt needs only DATABASE_URL from the environment.')
  .action(importPlaces);

await program.parseAsync().catch((error: unknown) => program.error(explain(error)));
