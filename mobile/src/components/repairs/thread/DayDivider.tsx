import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function DayDivider({ day }: { day: string }) {
  return (
    <View className="flex-row items-center gap-3 pb-3 pt-1">
      <View className="h-px flex-1 bg-outline" />
      <Text variant="caption" weight="semibold" className="capitalize">
        {day}
      </Text>
      <View className="h-px flex-1 bg-outline" />
    </View>
  );
}
