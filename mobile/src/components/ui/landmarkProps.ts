import type { ReactNode } from 'react';

export interface LandmarkProps {
  role?: 'main' | 'region';
  label?: string;
  children: ReactNode;
}
