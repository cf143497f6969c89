import pg from 'pg';
import { Client } from './client';
import { connectionOptions } from './connection';

const RECONNECT_MS = 1000;

interface Listener {
  onMessage: (payload: string) => void;
  /** Called each time listening starts, since messages sent before then were missed. */
  onListening: () => void;
  onLost: (error: unknown) => void;
}

export const listenStatement = (channel: string): string =>
  `listen ${pg.escapeIdentifier(channel)}`;

/** Keeps a connection of its own listening on a channel. Returns the way to stop. */
export async function listen(
  url: string,
  channel: string,
  { onMessage, onListening, onLost }: Listener,
): Promise<() => Promise<void>> {
  let client: Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect() {
    const attempt = (client = new Client(connectionOptions(url)));
    attempt.on('error', onLost);
    attempt.on('notification', ({ payload = '' }) => {
      onMessage(payload);
    });
    attempt.once('end', () => {
      if (!stopped) retry = setTimeout(() => void connect(), RECONNECT_MS);
    });
    try {
      await attempt.connect();
      await attempt.query(listenStatement(channel));
      onListening();
    } catch (error) {
      onLost(error);
      await attempt.end();
    }
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
