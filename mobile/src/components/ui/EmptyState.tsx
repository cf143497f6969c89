import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, text, children }: Props) {
  return (
    <View className="w-full max-w-[380px] items-center gap-2 self-center px-4 py-12">
      <IconTile large icon={icon} tone={tone} />
      <Text variant="lead" weight="bold" className="mt-3 text-center">
        {title}
      </Text>
      {text ? (
        <Text color="muted" className="text-center">
          {text}
        </Text>
      ) : null}
      {children ? <View className="mt-3 min-w-[168px] max-w-full gap-2.5">{children}</View> : null}
    </View>
  );
}
