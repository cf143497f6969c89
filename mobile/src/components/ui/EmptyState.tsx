import { createContext, use, type ReactNode } from 'react';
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

/** Replaces what the empty states within it say, and adds to their actions. */
export const EmptyStateOverride = createContext<Props | null>(null);

export function EmptyState(own: Props) {
  const override = use(EmptyStateOverride);
  const { icon, tone, title, text, children } = override ?? own;
  return (
    <View className="w-full max-w-[380px] items-center gap-2 self-center px-4 py-12">
      <IconTile large icon={icon} tone={tone} />
      <Text variant="lead" weight="bold" className="mt-3 text-center web:text-balance">
        {title}
      </Text>
      {text ? (
        <Text color="muted" className="text-center web:text-balance">
          {text}
        </Text>
      ) : null}
      {children ? (
        <View className="mt-3 min-w-[168px] max-w-full gap-2.5">
          {own.children}
          {override?.children}
        </View>
      ) : null}
    </View>
  );
}
