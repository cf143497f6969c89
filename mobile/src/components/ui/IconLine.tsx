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
    <View className="shrink flex-row gap-1.5">
      <View className="h-[1.125rem] justify-center">
        <Icon name={icon} size={16} color={color ?? 'muted'} growth="full" />
      </View>
      <Text variant="meta" weight={color && 'semibold'} color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
