import { fileTypeOf } from './fileTypes';

// A browser may ask before it saves, and reads the file only then.
const KEEP_MS = 60_000;

export function offerFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: fileTypeOf(fileName).mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
  return Promise.resolve();
}

/** Downloads are the person's own, and out of a page's reach. */
export const wipeExports = (): Promise<void> => Promise.resolve();
