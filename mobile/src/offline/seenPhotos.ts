import { photoIdOf } from '@mendlane/domain';
import { fetchPhoto, type PhotoSize } from '@/api/photos';
import type { Jpeg, PhotoStorage } from '@/platform/photoTypes';

export type SeenPhotos = ReturnType<typeof createSeenPhotos>;

const MOST_FILES = 500;

const nameOf = (path: string, size: PhotoSize) => `${photoIdOf(path)}-${size}.jpg`;

/** Copies of the server's photos, which never change, for reading offline. */
export function createSeenPhotos(storage: PhotoStorage) {
  let wipes = 0;
  let trimmed = false;

  async function save(path: string, size: PhotoSize, jpeg: Jpeg): Promise<void> {
    const wipesBefore = wipes;
    await storage.put(nameOf(path, size), jpeg);
    if (wipes !== wipesBefore) await storage.remove([nameOf(path, size)]);
    if (trimmed) return;
    trimmed = true;
    await storage.remove((await storage.names()).slice(0, -MOST_FILES));
  }

  async function load(path: string, size: PhotoSize): Promise<string> {
    const find = (wanted: PhotoSize) => storage.uriOf(nameOf(path, wanted));
    const saved = (await find(size)) ?? (await find('full'));
    if (saved) return saved;

    await save(path, size, await fetchPhoto(path, size));
    const fetched = await find(size);
    if (!fetched) throw new Error('The photo was removed as it arrived.');
    return fetched;
  }

  async function wipe(): Promise<void> {
    wipes += 1;
    await storage.remove(await storage.names());
  }

  return { save, load, wipe };
}
