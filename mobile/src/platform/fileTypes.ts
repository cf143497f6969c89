const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const ZIP = { mimeType: 'application/zip', UTI: 'public.zip-archive' };

export function fileTypeOf(fileName: string) {
  if (fileName.endsWith('.zip')) return ZIP;
  return fileName.endsWith('.csv') ? CSV : PDF;
}

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;
