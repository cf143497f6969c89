import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
  marked?: boolean;
}

export function DetailRow({ label, value, valueColor, marked }: Props) {
  return (
    <View accessible className="flex-row justify-between gap-4">
      <Text
        variant="label"
        weight={marked ? 'bold' : 'regular'}
        color={marked ? 'link' : 'muted'}
        className="max-w-[45%]"
      >
        {label}
      </Text>
      <Text selectable variant="label" color={valueColor} className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
