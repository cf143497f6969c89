import Ionicons from '@expo/vector-icons/Ionicons';
import { GROWTH } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';
import { ICON_SIZE, type IconProps } from './iconProps';

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = ICON_SIZE, color = 'ink', growth = 'slight' }: IconProps) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[color]}
      allowFontScaling
      maxFontSizeMultiplier={GROWTH[growth]}
    />
  );
}
