import type { Http2ServerRequest, Http2ServerResponse } from 'node:http2';

const CALLS_AT_ONCE = 50;

type Handler = (request: Http2ServerRequest, response: Http2ServerResponse) => void;

// Unchecked, since a client that lies here gains only what it would have without pacing.
const clientOf = ({ headers, socket }: Http2ServerRequest) =>
  String(headers.authorization ?? headers['x-forwarded-for'] ?? socket.remoteAddress);

/**
 * Even refusing thousands of calls takes a second. So once a client has sent too many in one turn
 * of the event loop, the rest start one a turn, and other people's calls pass between them.
 */
export function paceBursts(handler: Handler): Handler {
  const bursts = new Map<string, { started: number; waiting: (() => void)[] }>();
  return (request, response) => {
    const client = clientOf(request);
    const burst = bursts.get(client) ?? { started: 0, waiting: [] };
    function nextTurn() {
      const startNext = burst.waiting.shift();
      if (startNext) setImmediate(nextTurn);
      else bursts.delete(client);
      startNext?.();
    }
    if (burst.started === 0) {
      bursts.set(client, burst);
      setImmediate(nextTurn);
    }

    const start = () => {
      if (!request.socket.destroyed) handler(request, response);
    };
    if (++burst.started <= CALLS_AT_ONCE) start();
    else burst.waiting.push(start);
  };
}
