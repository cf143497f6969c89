import { isBorrowed } from './borrowedTab';
import { lastingShelf, tabShelf } from './photoShelves';
import type { PhotoStorage, StorageName } from './photoTypes';

/** A picture that began to load just before its photo was removed may finish. */
const LOADING_GRACE_MS = 10_000;

export function openPhotoStorage(storage: StorageName): PhotoStorage {
  const [lasting, inTab] = [lastingShelf(storage), tabShelf(storage)];
  const shelf = () => (isBorrowed() ? inTab : lasting);
  const addresses = new Map<string, string>();

  return {
    async put(name, jpeg) {
      await shelf().put(name, jpeg);
    },

    async uriOf(name) {
      const blob = await shelf().get(name);
      if (!blob) return null;
      const address = addresses.get(name) ?? URL.createObjectURL(blob);
      addresses.set(name, address);
      return address;
    },

    async read(name) {
      const blob = await shelf().get(name);
      if (!blob) return null;
      const jpeg = new Uint8Array(await blob.arrayBuffer());
      return { jpeg, formPart: new File([jpeg], name, { type: blob.type }) };
    },

    names: async () => await shelf().names(),

    async remove(names) {
      await shelf().remove(names);
      for (const name of names) {
        const address = addresses.get(name);
        if (address) setTimeout(() => URL.revokeObjectURL(address), LOADING_GRACE_MS);
        addresses.delete(name);
      }
    },
  };
}
