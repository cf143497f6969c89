import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
  marked?: boolean;
}

/** A value that does not fit beside its label goes beneath it. */
export function DetailRow({ label, value, valueColor, marked }: Props) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Text
        variant="label"
        weight={marked ? 'bold' : 'regular'}
        color={marked ? 'link' : 'muted'}
        className="max-w-full"
      >
        {label}
      </Text>
      <Text selectable variant="label" color={valueColor} className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
