import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  /** How many filters are on. */
  count: number;
  onPress: () => void;
}

/** Sits beside a search field and opens its filters. */
export function FilterToggle({ label, count, onPress }: Props) {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className="min-h-[48px] w-[48px] items-center justify-center rounded-control border border-outline bg-card"
    >
      <Icon name="options-outline" size={20} />
      {count > 0 && (
        <View className="absolute -right-1.5 -top-1.5 min-h-[20px] min-w-[20px] items-center justify-center rounded-full bg-brand px-1">
          <Text variant="caption" weight="bold" color="white">
            {count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}
