import { View } from 'react-native';
import { Tappable } from './Tappable';
import type { ToggleProps } from './toggleProps';

/** react-native-web's own has a thumb larger than its track, which is lost on a white card. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="-my-2 rounded-full py-2"
    >
      <View className={`w-12 rounded-full p-[3px] ${value ? 'items-end bg-brand' : 'bg-faint'}`}>
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </View>
    </Tappable>
  );
}
