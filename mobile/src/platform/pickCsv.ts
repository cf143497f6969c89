import { File } from 'expo-file-system';
import type { PickedFile } from './fileTypes';

// Android's providers give a CSV any of these types.
const mimeTypes = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

/** Null if the picker is closed. */
export const pickCsv = async (): Promise<PickedFile | null> =>
  (await File.pickFileAsync({ mimeTypes })).result;
