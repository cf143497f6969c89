import { createWriteStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { program } from 'commander';
import { buildRelease } from '../scripts/release/build-release';
import { Problem, runCommand, withProgress } from '../scripts/terminal';
import { chooseAddress } from './address';
import {
  printMail,
  printReplacedAuthority,
  printServerTrouble,
  printWelcome,
} from './console-output';
import { announce, DATA_DIR, DATABASE_DIR, ensureAuthSecret, holdDataFolder } from './data-folder';
import { startEmbeddedPostgres } from './embedded-postgres';
import { startMailCatcher } from './mail-catcher';
import { startServerProcess } from './server-process';
import { ensureTlsFiles, holdsUnlimitedAuthority } from './tls-files';

const { lan, build } = program
  .name('npm start --')
  .description('Runs Mendlane on this computer, with sample shops and test logins.')
  .option('--lan', 'also serve phones on the same network', false)
  .option('--no-build', 'serve dist/ as it stands')
  .parse()
  .opts<{ lan: boolean; build: boolean }>();

const LOG_FILE = join(DATA_DIR, 'server.log');

// Until the kept database is open there is nothing to close, and a signal ends the run at once.
let onStop: () => void = () => process.exit(130);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => onStop());

await runCommand(async () => {
  await holdDataFolder();
  const { otherHosts, ...address } = await chooseAddress(lan);
  if (build) await buildRelease();
  if (await holdsUnlimitedAuthority(DATA_DIR)) printReplacedAuthority();
  const tls = await ensureTlsFiles(DATA_DIR, otherHosts);
  const authSecret = ensureAuthSecret();
  if (!existsSync(DATABASE_DIR)) {
    // Loaded only now, because it brings in all of the server's source.
    const { createSampleDatabase } = await import('./sample/create-database');
    await createSampleDatabase(DATABASE_DIR, { tls, authSecret });
  }

  const stopRequested = new Promise<'stop'>((resolve) => {
    onStop = () => resolve('stop');
  });
  const mail = await startMailCatcher({ credentials: tls.server, onMail: printMail });
  const database = await withProgress('Opening the database', () =>
    startEmbeddedPostgres({ dataDir: DATABASE_DIR }),
  );
  try {
    const log = createWriteStream(LOG_FILE);
    const services = { databaseUrl: database.url, poolSize: 1, smtpUrl: mail.url };
    const server = await withProgress('Starting the server', () =>
      startServerProcess({ ...address, ...services, authSecret, tls }, (line) => {
        log.write(`${line}\n`);
        printServerTrouble(line);
      }),
    );
    const appUrl = `${address.publicUrl}/app/`;
    announce({ appUrl, databaseUrl: database.url });
    printWelcome({ appUrl, caFile: tls.caFile, lan });

    if ((await Promise.race([stopRequested, server.exited])) !== 'stop') {
      throw new Problem(`The server stopped by itself. Its log is ${LOG_FILE}.`);
    }
    await server.stop();
  } finally {
    await mail.stop();
    await database.stop();
  }
  console.log('\nMendlane has stopped.');
});
