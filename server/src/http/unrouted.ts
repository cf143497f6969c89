import { STATUS_CODES } from 'node:http';
import type { Http2SecureServer, Http2ServerRequest, Http2ServerResponse } from 'node:http2';
import { Socket } from 'node:net';
import { translator } from '../i18n';
import { baseHeaders } from './headers';
import { Refusal } from './refusal';

const STATUS_BY_FAULT: Partial<Record<string, number>> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};
const PARSER_FAULT = /^HPE_/;

/** With no readable Host header, the name from the handshake stands in for it. */
function refusalFor(socket: Socket) {
  const body = JSON.stringify(new Refusal('bad_request').answer(translator()).body);
  const headers = {
    ...baseHeaders(String(Reflect.get(socket, 'servername'))),
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(Buffer.byteLength(body)),
  };
  return { headers, body };
}

/** Answers bytes that are no request. A failed handshake comes here too, and is only hung up on. */
export function answerUnreadable({ code }: { code: string }, socket: Socket): void {
  const status = STATUS_BY_FAULT[code] ?? (PARSER_FAULT.test(code) ? 400 : undefined);
  if (status && socket.writable) {
    const { headers, body } = refusalFor(socket);
    const lines = Object.entries({ ...headers, connection: 'close' }).map((pair) =>
      pair.join(': '),
    );
    const statusLine = `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`;
    socket.write([statusLine, ...lines, '', body].join('\r\n'));
  }
  socket.destroy();
}

/** Left alone, Node would refuse these requests itself, with none of the service's headers. */
export function answerUnrouted(listener: Http2SecureServer): void {
  const refuseWith =
    (status: number) => (request: Http2ServerRequest, response: Http2ServerResponse | Socket) => {
      if (response instanceof Socket) {
        response.destroy();
        return;
      }
      const { headers, body } = refusalFor(request.socket);
      response.writeHead(status, headers).end(body);
    };
  listener.on('checkExpectation', refuseWith(417)).on('connect', refuseWith(405));
}
