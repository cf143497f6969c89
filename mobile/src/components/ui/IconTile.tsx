import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'blue', large }: Props) {
  const shape = large ? 'h-[88px] w-[88px] rounded-sheet' : 'h-[44px] w-[44px] rounded-tile';
  return (
    <View className={`items-center justify-center bg-${tone}-fill ${shape}`}>
      <Icon name={icon} size={large ? 40 : 22} color={`${tone}-text`} />
    </View>
  );
}
