import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';

export interface IconProps {
  /** Write each name out whole: a browser's icon font holds only those that the build finds. */
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const ICON_SIZE = 18;
