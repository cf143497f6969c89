import type { IconName } from '@/theme/icons';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  /** Where the label alone would not say enough. */
  'aria-label'?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A lesser action, flush with the text around it. */
export function TextLink({ label, icon, ...tappable }: Props) {
  const color = tappable.disabled ? 'muted' : 'link';
  return (
    <Tappable
      aria-label={label}
      className="min-h-[44px] min-w-[44px] max-w-full flex-row items-center gap-1.5 py-1.5"
      {...tappable}
    >
      {icon && <Icon name={icon} size={16} color={color} growth="full" />}
      <Text variant="strong" color={color} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
