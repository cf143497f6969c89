import Ionicons from '@expo/vector-icons/Ionicons';
import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 18, color = 'ink' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
