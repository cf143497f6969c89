import type { Backlog } from './backlog';
import { Refusal } from './refusal';
import type { App, Request } from './types';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Whether a call is let in even past the server's capacity. */
    spared?: (request: Request) => boolean;
  }
}

const LOOK_EVERY_MS = 100;
const LOG_EVERY_MS = 5000;

/** One for all, since a stack trace would be much of a refusal's cost. */
export const OVERLOADED = new Refusal('unavailable', {
  problem: 'server_busy',
  retryAfterSeconds: 2,
});

/** Past its capacity the server refuses new calls before doing any work, and finishes those it has. */
export function refuseOverload(app: App, backlog: Backlog): void {
  let lookedAt = performance.now();
  function look() {
    const now = performance.now();
    backlog.look(now - lookedAt);
    lookedAt = now;
  }

  let refused = 0;
  function report() {
    if (refused > 0) app.log.warn({ calls: refused }, 'overloaded');
    refused = 0;
  }

  const timers = [
    setInterval(look, LOOK_EVERY_MS).unref(),
    setInterval(report, LOG_EVERY_MS).unref(),
  ];
  app.addHook('onClose', (_app, done) => {
    timers.forEach(clearInterval);
    report();
    done();
  });

  app.addHook('onRequest', (request, _reply, done) => {
    if (request.routeOptions.config.spared?.(request) || backlog.admit()) done();
    else {
      refused += 1;
      done(OVERLOADED);
    }
  });
}
