import { Refusal } from './refusal';
import type { Reply } from './types';

type Answer = Pick<Reply, 'raw'>;

/** Calls back once the answer is sent or the client has left, which it may have done already. */
export function whenClosed({ raw }: Answer, act: () => void): void {
  const { req } = raw;
  if ((req.httpVersionMajor === 2 ? req.stream : req.socket).destroyed) act();
  else raw.once('close', act);
}

/** Aborts with a refusal, since a client that leaves is no fault of the server's. */
export function clientGone(reply: Answer): AbortSignal {
  const gone = new AbortController();
  whenClosed(reply, () => {
    gone.abort(new Refusal('bad_request'));
  });
  return gone.signal;
}
