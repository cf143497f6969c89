const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const ZIP = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

export function fileTypeOf(fileName: string) {
  if (fileName.endsWith('.zip')) return ZIP;
  return fileName.endsWith('.csv') ? CSV : PDF;
}

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

export type WriteBytes = (bytes: Uint8Array<ArrayBuffer>) => void;

/** Writes a file's content, in as many pieces as it likes. */
export type FillFile = (write: WriteBytes) => Promise<void> | void;
