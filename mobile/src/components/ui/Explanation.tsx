import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from './IconTile';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { Text } from './Text';

interface ExplanationProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  children?: ReactNode;
}

/** Like a menu's row, for text that must be read in full. */
export function Explanation({ icon, tone, title, text, children }: ExplanationProps) {
  return (
    <View className="flex-row gap-3 p-3.5">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="note" color="muted">
          {text}
        </Text>
        {children ? <View className="mt-1.5 flex-row flex-wrap gap-1.5">{children}</View> : null}
      </View>
    </View>
  );
}
