import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '@/theme/usePalette';
import { ICON_SIZE, type IconProps } from './iconProps';

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = ICON_SIZE, color = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
