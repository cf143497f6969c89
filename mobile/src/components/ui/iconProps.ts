import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';
import type { GROWTH } from '@/theme/type';

export interface IconProps {
  /** Write each name out whole: a browser's icon font holds only those that the build finds. */
  name: IconName;
  size?: number;
  color?: ColorName;
  /** With the text size. It is slight unless given, so that it fits a tile or a round button. */
  growth?: keyof typeof GROWTH;
}

export const ICON_SIZE = 18;
