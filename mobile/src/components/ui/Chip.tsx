import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { useWideScreen } from '@/theme/useWideScreen';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Left out for a chip that acts rather than toggles. */
  selected?: boolean;
  icon?: IconName;
  /** Shows what a press does, where that is not just to toggle. */
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, selected, icon, trailingIcon }: Props) {
  const color = selected ? 'card' : 'ink';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      haptic="select"
      onPress={onPress}
      className="min-h-[44px] max-w-full justify-center py-1"
    >
      <View
        className={`min-h-9 min-w-[44px] flex-row items-center justify-center gap-1.5 rounded-[22px] border px-3 py-1 ${
          selected ? 'border-ink bg-ink' : 'border-outline bg-card'
        }`}
      >
        {icon && <Icon name={icon} size={16} color={color} growth="full" />}
        <Text variant="label" color={color} numberOfLines={2} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Tappable>
  );
}

/**
 * Scrolls sideways past the gutter. A mouse cannot, so on a wide screen it wraps, within the same
 * scroller: another would close the chips' sheets in a resize.
 */
export function ChipRow({ children }: { children: ReactNode }) {
  const wide = useWideScreen();
  return (
    <ScrollView
      horizontal
      scrollEnabled={!wide}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName={`gap-x-2 px-4 ${wide ? 'w-full flex-wrap' : ''}`}
    >
      {children}
    </ScrollView>
  );
}

/** For choices that should all be in view. */
export function ChipWrap({
  children,
  className = '',
}: {
  children: ReactNode;
  className?: string;
}) {
  return <View className={`flex-row flex-wrap gap-x-2 ${className}`}>{children}</View>;
}
