import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { streamFile } from '@/api/streamFile';
import { safeFileName } from '@/lib/fileName';
import { toastSuccess } from '@/lib/toast';
import { offerFile } from '@/platform/exportedFiles';

interface Export {
  /** The file's path in the API, with any query. */
  path: string;
  /** Ends in .pdf, .csv or .zip. */
  fileName: string;
  timeout?: number;
}

/** Fetches a file, then offers to save or share it or, in a browser, downloads it. */
export const useExport = () =>
  useMutation({
    mutationFn: ({ path, fileName, timeout }: Export) =>
      offerFile(safeFileName(fileName), (write) => streamFile(path, write, timeout)),
    onSuccess: (saved) => {
      if (saved) toastSuccess(t('common.saved'));
    },
  });
