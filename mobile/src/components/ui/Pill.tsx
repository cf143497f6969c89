import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-card px-2.5 py-1 bg-${tone}-fill`}
    >
      {icon ? (
        <Icon name={icon} size={12} color={`${tone}-text`} growth="full" />
      ) : (
        <View className={`h-1.5 w-1.5 rounded-full bg-${tone}-dot`} />
      )}
      <Text variant="caption" weight="bold" color={`${tone}-text`} className="shrink">
        {label}
      </Text>
    </View>
  );
}
