import { printAsync } from 'expo-print';
import { keepFile } from './exportedFiles';
import { hasCode } from './hasCode';

/** Opens the system's print dialog. Only a browser, which may not show PDFs, saves the file instead. */
export async function printPdf(
  fileName: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<'offered' | 'saved'> {
  const { uri } = await keepFile(fileName, (write) => write(bytes));
  try {
    await printAsync({ uri });
  } catch (error) {
    // How iOS says that its dialog was closed.
    if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
  return 'offered';
}
