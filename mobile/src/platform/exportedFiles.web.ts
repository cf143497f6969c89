import { fileTypeOf, type FillFile } from './fileTypes';

// A browser may ask before it saves, and reads the file only then.
const KEEP_MS = 60_000;

/** Downloads a file. The browser itself says that it has. */
export async function offerFile(fileName: string, fill: FillFile): Promise<boolean> {
  // Unlike bytes, blobs are moved to disk when they grow large.
  const parts: Blob[] = [];
  await fill((bytes) => parts.push(new Blob([bytes])));
  const href = URL.createObjectURL(new Blob(parts, { type: fileTypeOf(fileName).mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
  return false;
}

/** Downloads are the person's own, and out of a page's reach. */
export const wipeExports = (): Promise<void> => Promise.resolve();
