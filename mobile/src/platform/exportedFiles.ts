import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTypeOf } from './fileTypes';

const exportFolder = () => new Directory(Paths.cache, 'exports');

/** Gives its address. The file stays, as another app or a printer may read it after its dialog closes. */
export function keepFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): string {
  const folder = exportFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Opens the share sheet. */
export async function offerFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await shareAsync(keepFile(fileName, bytes), fileTypeOf(fileName));
}

export function wipeExports(): Promise<void> {
  // As a promise, so that a failure here holds up no other part of signing out.
  return new Promise((resolve) => {
    const folder = exportFolder();
    if (folder.exists) folder.delete();
    resolve();
  });
}
