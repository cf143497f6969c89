import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { MenuRow } from './Menu';
import { Toggle } from './Toggle';
import type { ToggleProps } from './toggleProps';

type Props = Pick<ComponentProps<typeof MenuRow>, 'icon' | 'tone' | 'title' | 'subtitle'> &
  Omit<ToggleProps, 'label'>;

export function ToggleRow({ value, onChange, ...row }: Props) {
  return (
    <View className="flex-row items-center pr-3.5">
      <View className="flex-1">
        <MenuRow {...row} />
      </View>
      <Toggle label={row.title} value={value} onChange={onChange} />
    </View>
  );
}
