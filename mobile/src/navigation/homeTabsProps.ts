import type { ComponentType, ReactNode } from 'react';
import type { BarProps } from './routes';

export interface HomeTabsProps {
  /** In a wide window the stack draws it, over every pane. */
  Bar: ComponentType<BarProps>;
  children: ReactNode;
}
