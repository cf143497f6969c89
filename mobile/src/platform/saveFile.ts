import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { hasCode } from './hasCode';

/** False if the name is taken. A folder on Android has no paths, so only trying tells. */
async function copyInto(folder: Directory, file: File): Promise<boolean> {
  if (Platform.OS === 'ios' && new File(folder, file.name).exists) return false;
  try {
    await file.copy(folder);
    return true;
  } catch (error) {
    if (hasCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    throw error;
  }
}

/** Copies a file to the folder that is picked, and replaces nothing there. False if none is. */
export async function saveFile(file: File): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (hasCode(error, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  });
  if (!folder) return false;

  const { name, extension } = file;
  for (let number = 2; !(await copyInto(folder, file)); number += 1) {
    file.rename(`${name.slice(0, -extension.length)}(${number})${extension}`);
  }
  return true;
}
