import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const LOOKS = {
  soft: ['bg-well', 'ink'],
  primary: ['bg-brand', 'white'],
  night: ['bg-night-well', 'white'],
  plain: ['bg-transparent', 'muted'],
} satisfies Record<string, [surface: string, ColorName]>;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, look = 'soft', disabled }: Props) {
  const [surface, color] = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-[44px] w-[44px] items-center justify-center rounded-full ${disabled ? 'bg-well' : surface}`}
    >
      <Icon name={icon} size={20} color={disabled ? 'faint' : color} />
    </Tappable>
  );
}
