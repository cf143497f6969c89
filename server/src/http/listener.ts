import { randomBytes } from 'node:crypto';
import {
  constants,
  createSecureServer,
  type Http2SecureServer,
  type Http2ServerRequest,
  type Http2ServerResponse,
} from 'node:http2';
import { LIMITS } from '@mendlane/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { LISTENER_TLS } from '../tls';
import type { Certificate } from './certificate';
import { answerUnrouted } from './unrouted';

const TIMEOUTS_MS = {
  handshake: 10_000,
  headers: 20_000,
  /** To receive a request, such as a photo on a poor connection. Holding the answer is free. */
  request: 120_000,
  /** Longer than a held call, and than the minute for which load balancers reuse a connection. */
  idle: 75_000,
};
const HEADER_BYTES = 16 * 1024;
const TICKET_KEY_BYTES = 48;

type Timeouts = typeof TIMEOUTS_MS;

/** Node's HTTP/1 fallback reads these from the server, and takes no options for them. */
function limitHttp1(listener: Http2SecureServer, { headers, request, idle }: Timeouts) {
  Object.assign(listener, {
    headersTimeout: headers,
    requestTimeout: request,
    keepAliveTimeout: idle,
    connectionsCheckingInterval: 1000,
    maxHeaderSize: HEADER_BYTES,
    insecureHTTPParser: false,
  });
}

/** Node has no such deadlines for HTTP/2. */
function limitHttp2(listener: Http2SecureServer, { headers, request }: Timeouts) {
  listener.on('session', (session) => {
    const cancel = after(headers, () => {
      session.destroy();
    });
    session.once('stream', cancel).once('close', cancel);
  });
  listener.on('stream', (stream) => {
    if (stream.endAfterHeaders) return;
    const cancel = after(request, () => {
      if (!stream.state.remoteClose) stream.close(constants.NGHTTP2_CANCEL);
    });
    stream.once('close', cancel);
  });
}

function after(milliseconds: number, act: () => void) {
  const timer = setTimeout(act, milliseconds).unref();
  return () => {
    clearTimeout(timer);
  };
}

/** A key that lasted as long as the process would open every session resumed since it started. */
function rotateTicketKeys(listener: Http2SecureServer) {
  const timer = setInterval(() => {
    listener.setTicketKeys(randomBytes(TICKET_KEY_BYTES));
  }, millisecondsInHour).unref();
  listener.once('close', () => {
    clearInterval(timer);
  });
}

/** The service's only port: HTTP/2 and HTTP/1.1, both inside TLS. */
export function createListener(
  { cert, key }: Pick<Certificate, 'cert' | 'key'>,
  handler: (request: Http2ServerRequest, response: Http2ServerResponse) => void,
  timeouts = TIMEOUTS_MS,
): Http2SecureServer {
  const listener = createSecureServer(
    {
      cert,
      key,
      ...LISTENER_TLS,
      allowHTTP1: true,
      handshakeTimeout: timeouts.handshake,
      // It would fill with dates, and take memory on each of thousands of waiting connections.
      maxDeflateDynamicTableSize: 0,
      settings: {
        maxHeaderListSize: HEADER_BYTES,
        maxConcurrentStreams: LIMITS.streamsPerConnection,
      },
    },
    handler,
  );
  listener.setTimeout(timeouts.idle);
  limitHttp1(listener, timeouts);
  limitHttp2(listener, timeouts);
  rotateTicketKeys(listener);
  answerUnrouted(listener);
  return listener;
}
