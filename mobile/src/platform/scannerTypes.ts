export type CameraFault = 'denied' | 'unavailable';

export interface CodeCameraProps {
  /** Called again and again while a QR code is in view. */
  onCode: (text: string) => void;
  onFault: (fault: CameraFault) => void;
}

interface KeyboardScan {
  /** As typed, and then as a US keyboard has those keys, which is how scanners leave the factory. */
  readings: string[];
  inField: boolean;
}

/** Answers whether it took the scan, whose keys then leave no trace. */
export type OnScan = (scan: KeyboardScan) => boolean;
