import type { Http2ServerRequest, Http2ServerResponse } from 'node:http2';

const CALLS_AT_ONCE = 50;

type Handler = (request: Http2ServerRequest, response: Http2ServerResponse) => void;

// Unchecked, since a client that lies here gains only what it would have without pacing.
const clientOf = (request: Http2ServerRequest) =>
  String(
    request.headers.authorization ??
      request.headers['x-forwarded-for'] ??
      request.socket.remoteAddress,
  );

/** Once a key has had `atOnce` starts in one turn of the event loop, the rest come one a turn. */
export function createPacer(atOnce: number): (key: string, start: () => void) => void {
  const bursts = new Map<string, { started: number; waiting: (() => void)[] }>();
  return (key, start) => {
    const burst = bursts.get(key) ?? { started: 0, waiting: [] };
    function nextTurn() {
      const startNext = burst.waiting.shift();
      if (startNext) setImmediate(nextTurn);
      else bursts.delete(key);
      startNext?.();
    }
    if (burst.started === 0) {
      bursts.set(key, burst);
      setImmediate(nextTurn);
    }
    if (++burst.started <= atOnce) start();
    else burst.waiting.push(start);
  };
}

/** Even refusing thousands of calls takes a second, so other people's pass between them. */
export function paceBursts(handler: Handler): Handler {
  const pace = createPacer(CALLS_AT_ONCE);
  return (request, response) => {
    pace(clientOf(request), () => {
      if (!request.socket.destroyed) handler(request, response);
    });
  };
}
