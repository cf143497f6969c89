import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileTypeOf } from './fileTypes';

const exportFolder = () => new Directory(Paths.cache, 'exports');

/** Opens the share sheet. The file stays, as the chosen app may read it after the sheet closes. */
export async function offerFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const folder = exportFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, fileTypeOf(fileName));
}

export function wipeExports(): Promise<void> {
  // As a promise, so that a failure here holds up no other part of signing out.
  return new Promise((resolve) => {
    const folder = exportFolder();
    if (folder.exists) folder.delete();
    resolve();
  });
}
