import { TLSSocket } from 'node:tls';
import { withConnection } from '../db/connection';
import type { Settings } from '../settings';
import { describeTls } from './describe-tls';

export const checkDatabase = ({ DATABASE_URL }: Pick<Settings, 'DATABASE_URL'>): Promise<string> =>
  withConnection(DATABASE_URL, async (client) => {
    // A pooler accepts a login even when the database behind it is down.
    await client.query('select 1');
    const { stream } = client.connection;
    return stream instanceof TLSSocket
      ? `${client.host}:${client.port}, ${describeTls(stream)}`
      : `Unix socket in ${client.host}, which needs no TLS`;
  });
