const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

export const fileTypeOf = (fileName: string) => (fileName.endsWith('.csv') ? CSV : PDF);
