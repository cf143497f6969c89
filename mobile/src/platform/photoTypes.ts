export type Jpeg = Uint8Array<ArrayBuffer>;

/** `kept` photos exist nowhere else yet. `seen` ones can be fetched again. */
export type StorageName = 'kept' | 'seen';

/** JPEG files, by name alone: a phone moves the app's folders when it updates the app. */
export interface PhotoStorage {
  put: (name: string, jpeg: Jpeg) => Promise<void>;
  /** What an image can show, or null when the storage has no such file. */
  uriOf: (name: string) => Promise<string | null>;
  /** The file's bytes, and the file as this platform's FormData takes it. */
  read: (name: string) => Promise<{ jpeg: Jpeg; formPart: Blob } | null>;
  /** Oldest first. */
  names: () => Promise<string[]>;
  remove: (names: string[]) => Promise<void>;
}
