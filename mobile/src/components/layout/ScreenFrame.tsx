import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Landmark } from '@/components/ui/Landmark';
import { useTapShield } from '@/components/ui/TapShield';
import { useIsInPane } from '@/hooks/usePane';
import { ConnectionBar } from './ConnectionBar';
import { TitleBar } from './TitleBar';

type Props = PropsWithChildren<ComponentProps<typeof TitleBar>> & {
  /** Takes the title bar's place. */
  head?: ReactNode;
};

/** The bars of a pushed screen, around content that scrolls by itself. */
export function ScreenFrame({ head, children, ...bar }: Props) {
  // One screen can take another's place with no navigation.
  useTapShield();
  const inPane = useIsInPane();
  return (
    <View className="flex-1 bg-page">
      {head ?? <TitleBar {...bar} />}
      <Landmark role={inPane ? undefined : 'main'}>
        {!inPane && <ConnectionBar />}
        {children}
      </Landmark>
    </View>
  );
}
