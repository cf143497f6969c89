import { View } from 'react-native';
import { Text } from './Text';

export function CountBadge({ count, label }: { count: number; label: string }) {
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={label}
      className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1"
    >
      <Text variant="caption" weight="bold" color="white" growth="slight">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
