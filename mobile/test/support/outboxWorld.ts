import { photoPathOf, type Booking, type NewMessage } from '@mendlane/domain';
import { setMaxListeners } from 'node:events';
import { setImmediate as settle } from 'node:timers/promises';
import { ApiError } from '@/api/ApiError';
import { refusal } from '@/api/failures';
import { createDatabase } from '@/offline/database';
import type { Outgoing } from '@/offline/outbox/item';
import { createOutbox } from '@/offline/outbox/outbox';
import { savedOutbox } from '@/offline/outbox/savedOutbox';
import { openSqlite } from '@/platform/sqlite';
import { device } from './device';
import { aMessage, aRepair } from './fixtures';

export const FAULTS = ['none', 'lost reply', '503', '500', '429', 'timeout'] as const;
type Fault = (typeof FAULTS)[number] | ApiError;

export const RETRY_AFTER_SECONDS = 90;
const silence = (kind: 'timeout' | 'unreachable') => new ApiError({ kind, message: kind });
const ERRORS = {
  503: refusal('unavailable'),
  500: refusal('server_error'),
  429: new ApiError({
    kind: 'refused',
    status: 429,
    code: 'rate_limited',
    message: 'Wait.',
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  }),
  timeout: silence('timeout'),
};

function createClock() {
  let now = 0;
  const sleepers = new Set<{ at: number; wake: () => void }>();
  return {
    now: () => now,
    sleep: (ms: number, signal: AbortSignal) =>
      new Promise<void>((wake) => {
        if (ms <= 0 || signal.aborted) return wake();
        sleepers.add({ at: now + ms, wake });
        signal.addEventListener('abort', () => wake());
      }),
    async pass(seconds: number) {
      const end = now + seconds * 1000;
      for (;;) {
        await settle();
        const [due] = [...sleepers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        now = due?.at ?? end;
        if (!due) return;
        sleepers.delete(due);
        due.wake();
      }
    },
  };
}

/** An outbox on real SQLite, with a hand-wound clock and a server that meets scripted faults. */
export function outboxWorld(faults: Fault[] = [], open = openSqlite) {
  device.databases.clear();
  const database = createDatabase(open);
  const clock = createClock();
  const network = { up: true };
  const [kept, uploaded] = [new Set<string>(), new Set<string>()];
  const stored: string[] = [];
  const triedAt: number[] = [];

  async function call(signal: AbortSignal, effect: () => unknown) {
    await Promise.resolve();
    triedAt.push(clock.now() / 1000);
    const fault = faults.shift() ?? 'none';
    if (fault instanceof ApiError) throw fault;
    if (fault !== 'none' && fault !== 'lost reply') throw ERRORS[fault];
    effect();
    if (fault === 'lost reply' || signal.aborted) throw silence('unreachable');
  }

  function store(id: string, photos: string[]) {
    if (stored.includes(id)) return;
    if (!photos.every((path) => uploaded.has(path))) throw refusal('photo_missing');
    stored.push(id);
  }

  function launch() {
    const lifetime = new AbortController();
    setMaxListeners(0, lifetime.signal);
    const outbox = createOutbox({
      clock,
      lifetime: lifetime.signal,
      saved: savedOutbox(database, 'maya'),
      hasNetwork: async () => network.up,
      accept: () => undefined,
      book: ({ id, photoPaths = [] }: Booking, signal) =>
        call(signal, () => store(id, photoPaths)).then(() => aRepair({ id })),
      send: (repairId, { id, photoPath }: NewMessage, signal) =>
        call(signal, () => store(id, photoPath ? [photoPath] : [])).then(() =>
          aMessage({ id, repairId }),
        ),
      photos: {
        upload: async (path, signal) => kept.has(path) && call(signal, () => uploaded.add(path)),
        discard: async (paths) => paths.forEach((path) => kept.delete(path)),
      },
    });
    return { outbox, lifetime };
  }

  let app = launch();
  return {
    clock,
    kept,
    uploaded,
    stored,
    triedAt,
    outbox: () => app.outbox,
    items: () => app.outbox.store.getState().items,
    add: (outgoing: Outgoing) => app.outbox.add(outgoing),
    restart() {
      app.lifetime.abort();
      app = launch();
    },
    setNetwork(up: boolean) {
      network.up = up;
      if (up) app.outbox.skipBackoff();
    },
    keepPhoto() {
      const path = photoPathOf(crypto.randomUUID());
      kept.add(path);
      return path;
    },
  };
}

export const message = (id: string, repairId = 'laptop', photoPath?: string): Outgoing => ({
  kind: 'message',
  payload: { repairId, message: { id, body: `“${id}” 😀`, photoPath } },
});

export function booking(id: string, photoPaths: string[] = []): Outgoing {
  const { shop, shopId, device: broken, issue } = aRepair();
  return {
    kind: 'booking',
    payload: { shop, booking: { id, shopId, device: broken, issue, photoPaths } },
  };
}
