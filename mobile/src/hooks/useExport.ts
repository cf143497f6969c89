import { useMutation } from '@tanstack/react-query';
import { requestFile } from '@/api/client';
import { safeFileName } from '@/lib/fileName';
import { offerFile } from '@/platform/exportedFiles';

interface Export {
  /** The file's path in the API, with any query. */
  path: string;
  /** Ends in .pdf, .csv or .zip. */
  fileName: string;
  timeout?: number;
}

/** Fetches a file, then opens the share sheet or, in a browser, downloads it. */
export const useExport = () =>
  useMutation({
    mutationFn: async ({ path, fileName, timeout }: Export) =>
      offerFile(safeFileName(fileName), await requestFile(path, undefined, timeout)),
  });
