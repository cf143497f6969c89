import type { Jpeg, StorageName } from './photoTypes';

/** Where a browser holds the bytes of photos. */
export interface PhotoShelf {
  put: (name: string, jpeg: Jpeg) => Promise<void> | void;
  get: (name: string) => Promise<Blob | undefined> | Blob | undefined;
  names: () => Promise<string[]> | string[];
  remove: (names: string[]) => Promise<void> | void;
}

const JPEG = 'image/jpeg';
/** Half of a tab's storage, so that drafts and the outbox always have room. */
const TAB_BYTES = 2_500_000;

/** Cache Storage, which holds them until the app removes them. */
export function lastingShelf(storage: StorageName): PhotoShelf {
  const open = () => caches.open(`mendlane.photos.${storage}`);
  return {
    async put(name, jpeg) {
      const file = new Response(jpeg, { headers: { 'content-type': JPEG } });
      await (await open()).put(`/${name}`, file);
    },
    get: async (name) => (await (await open()).match(`/${name}`))?.blob(),
    names: async () =>
      (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    async remove(names) {
      const files = await open();
      await Promise.all(names.map((name) => files.delete(`/${name}`)));
    },
  };
}

/** Memory. Those that exist nowhere else go in the tab's storage while they fit, to outlast a reload. */
export function tabShelf(storage: StorageName): PhotoShelf {
  const prefix = `mendlane.photos.${storage}.`;
  const inMemory = new Map<string, Jpeg>();
  const storedKeys = () => Object.keys(sessionStorage).filter((key) => key.startsWith(prefix));
  const storedBytes = () =>
    storedKeys().reduce((sum, key) => sum + (sessionStorage.getItem(key)?.length ?? 0), 0);

  return {
    put(name, jpeg) {
      if (storage === 'seen' || storedBytes() + jpeg.length > TAB_BYTES) inMemory.set(name, jpeg);
      else
        sessionStorage.setItem(
          prefix + name,
          Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(''),
        );
    },
    get(name) {
      const text = sessionStorage.getItem(prefix + name);
      const jpeg = text ? Uint8Array.from(text, (char) => char.charCodeAt(0)) : inMemory.get(name);
      return jpeg && new Blob([jpeg], { type: JPEG });
    },
    names: () => [...storedKeys().map((key) => key.slice(prefix.length)), ...inMemory.keys()],
    remove(names) {
      for (const name of names) {
        inMemory.delete(name);
        sessionStorage.removeItem(prefix + name);
      }
    },
  };
}
