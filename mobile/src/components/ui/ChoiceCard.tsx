import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  textLines?: number;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ChoiceCard({ icon, tone, title, text, textLines, ...choice }: Props) {
  return (
    <Choice className="flex-row items-center gap-3 p-3" {...choice}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="meta" numberOfLines={textLines}>
          {text}
        </Text>
      </View>
      <Icon
        name={choice.selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={choice.selected ? 'link' : 'faint'}
      />
    </Choice>
  );
}
