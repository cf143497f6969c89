import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { t } from 'i18next';
import { Alert } from 'react-native';
import { fileTypeOf, type FillFile } from './fileTypes';
import { newId } from './ids';
import { saveFile } from './saveFile';

const exportFolder = () => new Directory(Paths.cache, 'exports');

function discard({ parentDirectory }: File) {
  if (parentDirectory.exists) parentDirectory.delete();
}

/** In a folder of its own, as another app or a printer may still be reading one of the same name. */
export async function keepFile(fileName: string, fill: FillFile): Promise<File> {
  const file = new File(exportFolder(), newId(), fileName);
  file.parentDirectory.create({ intermediates: true });
  file.create();
  const handle = file.open();
  try {
    await fill((bytes) => handle.writeBytes(bytes));
    return file;
  } catch (error) {
    discard(file);
    throw error;
  } finally {
    handle.close();
  }
}

const askWhatFor = (fileName: string) =>
  new Promise<'save' | 'share' | null>((resolve) =>
    Alert.alert(
      t('files.ready'),
      fileName,
      [
        { text: t('files.cancel'), style: 'cancel', onPress: () => resolve(null) },
        { text: t('files.share'), onPress: () => resolve('share') },
        { text: t('common.save'), isPreferred: true, onPress: () => resolve('save') },
      ],
      { onDismiss: () => resolve(null) },
    ),
  );

/** Offers to save or share a file. True if it was saved, which the system does not say itself. */
export async function offerFile(fileName: string, fill: FillFile): Promise<boolean> {
  const file = await keepFile(fileName, fill);
  const choice = await askWhatFor(fileName);
  if (choice === 'share') {
    await shareAsync(file.uri, fileTypeOf(fileName));
    return false;
  }
  try {
    return choice === 'save' && (await saveFile(file));
  } finally {
    discard(file);
  }
}

export function wipeExports(): Promise<void> {
  // As a promise, so that a failure here holds up no other part of signing out.
  return new Promise((resolve) => {
    const folder = exportFolder();
    if (folder.exists) folder.delete();
    resolve();
  });
}
