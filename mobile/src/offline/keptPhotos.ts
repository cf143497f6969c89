import { photoIdOf, photoPathOf } from '@mendlane/domain';
import { createStore } from 'zustand/vanilla';
import { fetchPhoto, sendPhoto } from '@/api/photos';
import { newId } from '@/platform/ids';
import type { Jpeg, PhotoStorage } from '@/platform/photoTypes';
import type { SeenPhotos } from './seenPhotos';

export type KeptPhotos = ReturnType<typeof createKeptPhotos>;

interface Parts {
  storage: PhotoStorage;
  seenPhotos: SeenPhotos;
  /** Whatever shows this photo must now look for it elsewhere. */
  onDiscard: (path: string) => void;
}

const nameOf = (path: string) => `${photoIdOf(path)}.jpg`;
const pathOf = (name: string) => photoPathOf(name.replace('.jpg', ''));

/** Photos picked on this device, held until the server has the booking or message they go with. */
export function createKeptPhotos({ storage, seenPhotos, onDiscard }: Parts) {
  /** From 0 to 1, for each path that is on its way. */
  const progress = createStore<Partial<Record<string, number>>>(() => ({}));

  async function keep(jpeg: Jpeg): Promise<string> {
    const path = photoPathOf(newId());
    await storage.put(nameOf(path), jpeg);
    return path;
  }

  /** Keeps a repair's photos anew, for another booking. Any that cannot be had are left out. */
  async function copy(paths: readonly string[]): Promise<string[]> {
    const copies = await Promise.allSettled(
      paths.map((path) => fetchPhoto(path, 'full').then(keep)),
    );
    return copies.flatMap((made) => (made.status === 'fulfilled' ? [made.value] : []));
  }

  /** A path that is not kept here is already on the server. */
  async function upload(path: string, signal?: AbortSignal): Promise<void> {
    const kept = await storage.read(nameOf(path));
    if (!kept) return;

    const onProgress = (share: number) => {
      // Progress is throttled, so its last word can come after a failure.
      if (progress.getState()[path] !== undefined) progress.setState({ [path]: share });
    };
    progress.setState({ [path]: 0 });
    try {
      await sendPhoto({ path, file: kept.formPart, signal, onProgress });
    } finally {
      progress.setState({ [path]: undefined });
    }
    // Only spares a download, so a full disk must not fail the upload.
    await seenPhotos.save(path, 'full', kept.jpeg).catch(() => undefined);
  }

  async function discard(paths: readonly string[]): Promise<void> {
    await storage.remove(paths.map(nameOf));
    paths.forEach((path) => onDiscard(path));
  }

  async function discardAllBut(paths: readonly string[]): Promise<void> {
    const wanted = new Set(paths);
    await discard((await storage.names()).map(pathOf).filter((path) => !wanted.has(path)));
  }

  /** Takes these along as `changeStorage` puts another storage behind them. */
  async function move(paths: readonly string[], changeStorage: () => Promise<void>): Promise<void> {
    const names = (await storage.names()).filter((name) => paths.includes(pathOf(name)));
    const files = await Promise.all(
      names.map(async (name) => ({ name, ...(await storage.read(name)) })),
    );
    await storage.remove(names);
    await changeStorage();
    for (const { name, jpeg } of files) {
      if (jpeg) await storage.put(name, jpeg);
      onDiscard(pathOf(name));
    }
  }

  const uriOf = (path: string) => storage.uriOf(nameOf(path));

  return { progress, keep, copy, uriOf, upload, move, discard, discardAllBut };
}
