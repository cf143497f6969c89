import { TLSSocket } from 'node:tls';
import type pg from 'pg';
import { withConnection } from '../db/connection';
import type { Settings } from '../settings';
import { describeTls } from './describe-tls';

async function readMark(client: pg.Client) {
  const { rows } = await client.query<{ mark: string | null }>(
    `select current_setting('mendlane.mark', true) as mark`,
  );
  return rows[0]?.mark;
}

/** Read back in reverse, so that a pooler which deals out its sessions in turn is caught too. */
async function keepOwnSessions(first: pg.Client, second: pg.Client): Promise<boolean> {
  await first.query(`set mendlane.mark = 'first'`);
  await second.query(`set mendlane.mark = 'second'`);
  return (await readMark(second)) === 'second' && (await readMark(first)) === 'first';
}

export const checkDatabase = ({ DATABASE_URL }: Pick<Settings, 'DATABASE_URL'>): Promise<string> =>
  withConnection(DATABASE_URL, async (client) => {
    if (!(await withConnection(DATABASE_URL, (other) => keepOwnSessions(client, other)))) {
      throw new Error(
        `The database at ${client.host}:${client.port} (DATABASE_URL) shares sessions between connections, as a pooler in transaction mode does. Connect directly, or set pool_mode = session.`,
      );
    }
    const { stream } = client.connection;
    return stream instanceof TLSSocket
      ? `${client.host}:${client.port}, ${describeTls(stream)}`
      : `Unix socket in ${client.host}, which needs no TLS`;
  });
