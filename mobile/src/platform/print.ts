import { printAsync } from 'expo-print';
import { keepFile } from './exportedFiles';

// How iOS says that its dialog was closed.
const wasDismissed = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog. Only a browser, which may not show PDFs, saves the file instead. */
export async function printPdf(
  fileName: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<'offered' | 'saved'> {
  try {
    await printAsync({ uri: keepFile(fileName, bytes) });
  } catch (error) {
    if (!wasDismissed(error)) throw error;
  }
  return 'offered';
}
