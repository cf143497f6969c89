import type { Repair } from '@mendlane/domain';
import type { JsonBytes, JsonText } from '../db/json';

interface Sender<Answer, Sent> {
  type(contentType: string): unknown;
  send(payload: Answer): Sent;
}

/** Sends JSON text as it is, past the route's serializer. Tests hold it to the route's schema. */
export function sendJson<Answer, Sent>(
  reply: Sender<Answer, Sent>,
  json: JsonText<NoInfer<Answer>> | JsonBytes<NoInfer<Answer>>,
): Sent {
  reply.type('application/json; charset=utf-8');
  return reply.send(json as Answer);
}

/** The result of a create whose id the client made: the thing, and whether it is new. */
export interface Creation<Thing = Repair> {
  created: boolean;
  json: JsonText<Thing>;
}
