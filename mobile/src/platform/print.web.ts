import { offerFile } from './exportedFiles';
import { fileTypeOf } from './fileTypes';
import { withTimeout } from './withTimeout';

const LOAD_MS = 10_000;

// The dialog reads from its frame for as long as it is open, so a frame stays until the next.
let lastFrame: HTMLIFrameElement | undefined;

async function printInFrame(file: Blob) {
  if (lastFrame) URL.revokeObjectURL(lastFrame.src);
  lastFrame?.remove();

  const frame = (lastFrame = document.createElement('iframe'));
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  frame.src = URL.createObjectURL(file);
  frame.style.cssText = 'position: fixed; width: 1px; height: 1px; visibility: hidden';
  document.body.append(frame);
  await withTimeout(LOAD_MS, loaded);
  frame.contentWindow?.print();
}

export async function printPdf(
  fileName: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<'offered' | 'saved'> {
  const file = new Blob([bytes], { type: fileTypeOf(fileName).mimeType });
  // Some browsers show no PDFs, and some keep their viewer out of a page's reach.
  const offered =
    navigator.pdfViewerEnabled &&
    (await printInFrame(file).then(
      () => true,
      () => false,
    ));
  if (offered) return 'offered';
  await offerFile(fileName, (write) => write(bytes));
  return 'saved';
}
