interface Sender<Sent> {
  type(contentType: string): unknown;
  send(payload: never): Sent;
}

/** Sends JSON text as it is, past the route's serializer. Tests hold it to the route's schema. */
export function sendJson<Sent>(reply: Sender<Sent>, json: string): Sent {
  reply.type('application/json; charset=utf-8');
  return reply.send(json as never);
}

/** A page whose items are JSON text already. */
export const pageJson = (items: string[], next: string | null): string =>
  `{"items":[${items.join(',')}],"next":${JSON.stringify(next)}}`;

/** The result of a create whose id the client made: the thing, and whether it is new. */
export interface Creation {
  created: boolean;
  json: string;
}
