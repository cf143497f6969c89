import type { Http2Session } from 'node:http2';
import type { Socket } from 'node:net';
import type { App } from './types';

export const GRACE_MS = 10_000;

function keepWhileOpen<Item extends Socket | Http2Session>(items: Set<Item>) {
  return (item: Item) => {
    items.add(item);
    item.once('close', () => items.delete(item));
  };
}

/** On close, requests under way finish and their connections end, which Node leaves open. */
export function drainOnClose(app: App): void {
  const sessions = new Set<Http2Session>();
  const sockets = new Set<Socket>();
  let closing = false;
  app.server.on('session', keepWhileOpen(sessions));
  app.server.on('connection', keepWhileOpen(sockets));

  app.addHook('onSend', (request, reply, _payload, done) => {
    if (closing && request.raw.httpVersionMajor === 1) reply.header('connection', 'close');
    done();
  });

  app.addHook('preClose', (done) => {
    closing = true;
    for (const session of sessions) session.close();
    setTimeout(() => {
      for (const socket of sockets) socket.destroy();
    }, GRACE_MS).unref();
    done();
  });
}
