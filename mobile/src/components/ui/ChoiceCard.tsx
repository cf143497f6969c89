import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { ChoiceRow } from './Choice';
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
    <ChoiceRow {...choice}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="meta" numberOfLines={textLines}>
          {text}
        </Text>
      </View>
    </ChoiceRow>
  );
}
