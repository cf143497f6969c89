import type { OnScan } from './scannerTypes';

/** A phone hands a scanner's keys only to the field in focus. */
export const useKeyboardScanner: (onScan: OnScan) => void = () => undefined;
