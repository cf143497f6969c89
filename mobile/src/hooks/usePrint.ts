import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestFile, TIMEOUT_MS } from '@/api/client';
import { safeFileName } from '@/lib/fileName';
import { toastSuccess } from '@/lib/toast';
import { printPdf } from '@/platform/print';

export interface Printout {
  /** The PDF's path in the API, with any query. */
  path: string;
  fileName: string;
}

/** Fetches a PDF and opens the print dialog, even if the screen has gone by then. */
export function usePrint(onError?: () => void) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async ({ path, fileName }: Printout) =>
      printPdf(safeFileName(fileName), await requestFile(path, undefined, TIMEOUT_MS)),
    onSuccess: (outcome) => {
      if (outcome === 'saved') toastSuccess(t('print.saved'));
    },
    onError,
  });
}
