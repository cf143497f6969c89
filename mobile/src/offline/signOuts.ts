import * as z from 'zod';
import type { TextStorage } from '@/platform/textStorage';
import { sha256 } from '@/platform/sha256';
import { backoffMs, sleep } from './backoff';
import { readStored } from './readStored';

const KEY = 'mendlane.sign-outs';

/**
 * Sessions that the server has yet to end. Only the hash of each token is kept, which can end its
 * session and do nothing else.
 */
export function createSignOuts(
  vault: TextStorage,
  revoke: (tokenHash: string) => Promise<unknown>,
) {
  const loading = vault
    .getItem(KEY)
    .catch(() => null)
    .then((text) => new Set(readStored(text, z.array(z.string()))));
  let sending: AbortController | undefined;

  // A keychain that refuses must not stop a sign-out, which is then sent from memory.
  const save = (waiting: Set<string>) =>
    (waiting.size > 0
      ? vault.setItem(KEY, JSON.stringify([...waiting]))
      : vault.removeItem(KEY)
    ).catch(() => undefined);

  async function sendUntilDone(signal: AbortSignal) {
    const waiting = await loading;
    async function sendOne(tokenHash: string) {
      await revoke(tokenHash);
      waiting.delete(tokenHash);
      await save(waiting);
    }
    for (let failures = 1; !signal.aborted; failures++) {
      await Promise.allSettled([...waiting].map(sendOne));
      if (waiting.size === 0) return;
      await sleep(backoffMs(failures), signal);
    }
  }

  const stop = () => sending?.abort();

  function send(): void {
    stop();
    sending = new AbortController();
    void sendUntilDone(sending.signal);
  }

  /** Settles once it is stored, without waiting for the server. */
  async function add(token: string): Promise<void> {
    const [waiting, tokenHash] = await Promise.all([loading, sha256(token)]);
    await save(waiting.add(tokenHash));
    send();
  }

  return { add, send, stop };
}
