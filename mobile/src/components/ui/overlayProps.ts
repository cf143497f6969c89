import type { ReactNode } from 'react';

export interface Dialog {
  label: string;
  onRequestClose: () => void;
}

export type OverlayFrameProps = Partial<Dialog> & { children: ReactNode };
