import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStorage, StorageName } from './photoTypes';

const promised = <Result>(work: () => Result) => new Promise<Result>((resolve) => resolve(work()));

export function openPhotoStorage(storage: StorageName): PhotoStorage {
  // The system may empty the cache folder at any time.
  const folder = new Directory(storage === 'kept' ? Paths.document : Paths.cache, 'photos');
  const fileOf = (name: string) => new File(folder, name);

  return {
    put: (name, jpeg) =>
      promised(() => {
        folder.create({ idempotent: true, intermediates: true });
        const file = fileOf(name);
        file.create({ overwrite: true });
        try {
          file.write(jpeg);
        } catch (error) {
          // Or a full disk would leave half a photo to be shown from now on.
          file.delete();
          throw error;
        }
      }),

    uriOf: (name) => promised(() => (fileOf(name).exists ? fileOf(name).uri : null)),

    async read(name) {
      const file = fileOf(name);
      if (!file.exists) return null;
      // React Native's FormData streams a file from its address, where the web's takes a Blob.
      const formPart = { uri: file.uri, name, type: 'image/jpeg' } as unknown as Blob;
      return { jpeg: await file.bytes(), formPart };
    },

    names: () =>
      promised(() =>
        (folder.exists ? folder.list() : [])
          .map(({ name }) => ({ name, at: fileOf(name).lastModified ?? 0 }))
          .sort((one, other) => one.at - other.at)
          .map(({ name }) => name),
      ),

    remove: (names) =>
      promised(() => {
        for (const file of names.map(fileOf)) if (file.exists) file.delete();
      }),
  };
}
