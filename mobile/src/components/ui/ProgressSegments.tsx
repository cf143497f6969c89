import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';

interface Props {
  filled: number;
  total: number;
  color?: ColorName;
}

export function ProgressSegments({ filled, total, color = 'brand' }: Props) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={`h-[5px] flex-1 rounded-full bg-${index < filled ? color : 'grey-line'}`}
        />
      ))}
    </View>
  );
}
