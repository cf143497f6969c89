import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, cp, readdir, rm, writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import type { Credentials } from '../../dev/certificates';
import { createSocketFolder, socketUrl } from '../../dev/socket-folder';

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** The folder that holds initdb and postgres. Debian keeps them off the PATH. */
export function findPostgresPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT) : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.sort((a, b) => Number(b) - Number(a)).map((each) => join(DEBIAN_ROOT, each, 'bin')),
  ].find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

function untilReady(server: ChildProcess) {
  return new Promise<void>((resolve, reject) => {
    let log = '';
    server.stderr?.on('data', (chunk: Buffer) => {
      log = `${log}${chunk.toString()}`.slice(-4000);
      if (log.includes('ready to accept connections')) resolve();
    });
    server.once('error', reject);
    server.once('exit', () => {
      reject(new Error(`PostgreSQL did not start:\n${log}`));
    });
  });
}

/** A new cluster in a temporary folder, empty or copied from another's files. It is not yet running. */
export async function createCluster(programs: string, copyOf?: string) {
  const folder = await createSocketFolder();
  const data = join(folder, 'data');
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { PATH: process.env.PATH, LC_ALL: 'C' } };
  if (copyOf) {
    await cp(copyOf, data, { recursive: true });
    for (const file of await readdir(folder, { recursive: true })) {
      if (user) await chown(join(folder, file), user.uid, user.gid);
    }
  } else {
    await promisify(execFile)(
      join(programs, 'initdb'),
      ['-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
      options,
    );
  }

  let server: ChildProcess | undefined;
  const quit = () => server?.kill('SIGQUIT');
  process.once('exit', quit);

  async function launch(overrides: string[]) {
    const settings = [
      'listen_addresses=',
      'fsync=off',
      'full_page_writes=off',
      // Or a copy of the files would be mostly spent log.
      'wal_recycle=off',
      'max_connections=300',
      ...overrides,
    ];
    server = spawn(
      join(programs, 'postgres'),
      ['-D', data, '-k', folder, ...settings.flatMap((setting) => ['-c', setting])],
      { ...options, stdio: ['ignore', 'ignore', 'pipe'] },
    );
    await untilReady(server);
  }

  async function save(name: string, text: string) {
    await writeFile(join(data, name), text, { mode: 0o600 });
    if (user) await chown(join(data, name), user.uid, user.gid);
  }

  /** Reached only through the Unix socket at `url`. */
  const start = () => launch([]);

  /** Reached on a loopback port, where all but `postgres` need a password. TLS is never forced. */
  async function startOnPort(port: number, credentials?: Credentials) {
    await save('pg_hba.conf', 'host all postgres all trust\nhost all all all scram-sha-256\n');
    if (credentials) {
      await save('server.crt', credentials.cert);
      await save('server.key', credentials.key);
    }
    await launch([
      'listen_addresses=127.0.0.1',
      `port=${port}`,
      `ssl=${credentials ? 'on' : 'off'}`,
    ]);
  }

  async function stop(mode: 'fast' | 'immediate' = 'fast') {
    if (server?.kill(mode === 'fast' ? 'SIGINT' : 'SIGQUIT')) await once(server, 'exit');
    server = undefined;
  }

  async function destroy() {
    await stop();
    process.off('exit', quit);
    await rm(folder, { recursive: true, force: true });
  }

  return { url: socketUrl(folder), dataDir: data, start, startOnPort, stop, destroy };
}
