import type { PhotoStorage, StorageName } from './photoTypes';

/** A picture that began to load just before its photo was removed may finish. */
const LOADING_GRACE_MS = 10_000;

/** In the browser's Cache Storage, which holds the bytes until the app removes them. */
export function openPhotoStorage(storage: StorageName): PhotoStorage {
  const open = () => caches.open(`mendlane.photos.${storage}`);
  const blobOf = async (name: string) => (await (await open()).match(`/${name}`))?.blob();
  const addresses = new Map<string, string>();

  return {
    async put(name, jpeg) {
      const file = new Response(jpeg, { headers: { 'content-type': 'image/jpeg' } });
      await (await open()).put(`/${name}`, file);
    },

    async uriOf(name) {
      const blob = await blobOf(name);
      if (!blob) return null;
      const address = addresses.get(name) ?? URL.createObjectURL(blob);
      addresses.set(name, address);
      return address;
    },

    async read(name) {
      const blob = await blobOf(name);
      if (!blob) return null;
      const jpeg = new Uint8Array(await blob.arrayBuffer());
      return { jpeg, formPart: new File([jpeg], name, { type: blob.type }) };
    },

    names: async () =>
      (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),

    async remove(names) {
      const files = await open();
      await Promise.all(names.map((name) => files.delete(`/${name}`)));
      for (const name of names) {
        const address = addresses.get(name);
        if (address) setTimeout(() => URL.revokeObjectURL(address), LOADING_GRACE_MS);
        addresses.delete(name);
      }
    },
  };
}
