import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconLine({
  icon,
  text,
  color,
}: {
  icon: IconName;
  text: string;
  color?: ColorName;
}) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color={color ?? 'muted'} />
      <Text variant="meta" weight={color && 'semibold'} color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
