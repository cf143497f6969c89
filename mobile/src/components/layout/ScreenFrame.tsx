import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTapShield } from '@/components/ui/TapShield';
import { ConnectionBar } from './ConnectionBar';
import { TitleBar } from './TitleBar';

type Props = PropsWithChildren<ComponentProps<typeof TitleBar>>;

/** The bars of a pushed screen, around content that scrolls by itself. */
export function ScreenFrame({ children, ...bar }: Props) {
  // One screen can take another's place with no navigation.
  useTapShield();
  return (
    <View className="flex-1 bg-page">
      <TitleBar {...bar} />
      <View role="main" className="flex-1">
        <ConnectionBar />
        {children}
      </View>
    </View>
  );
}
