import { useExport } from './useExport';
import { usePrint } from './usePrint';

/** For PDFs that are offered both ways. The error is that of whichever was tried last. */
export function usePrintOrSave() {
  const print = usePrint();
  const save = useExport();
  const { error } = save.submittedAt > print.submittedAt ? save : print;
  return { print, save, error };
}
