import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import { SHADOWS } from '@/theme/palette';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Shows the label beside the icon. */
  worded?: boolean;
  disabled?: boolean;
}

/** A control that floats over a map. */
export function MapButton({ icon, label, onPress, worded, disabled }: Props) {
  const color = worded ? 'link' : 'ink';
  return (
    <Tappable
      aria-label={label}
      haptic="select"
      disabled={disabled}
      onPress={onPress}
      style={SHADOWS.raised}
      className={`min-h-[44px] min-w-[44px] max-w-full flex-row items-center justify-center gap-2 rounded-full border border-outline bg-card ${worded ? 'px-4' : ''}`}
    >
      <Icon name={icon} size={20} color={disabled ? 'faint' : color} />
      {worded && (
        <Text variant="strong" color={color} className="shrink">
          {label}
        </Text>
      )}
    </Tappable>
  );
}
