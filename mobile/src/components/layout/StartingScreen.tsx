import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wordmark } from '@/components/ui/Wordmark';
import { Column } from './Column';

/** Carries on from the page's splash while a browser downloads an account's screens. */
export function StartingScreen({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page">
      <View className="border-b border-hairline bg-card" style={{ paddingTop: top }}>
        <Column className="py-4">
          <Wordmark />
        </Column>
      </View>
      <ScrollView>
        <Column className="py-4">{children}</Column>
      </ScrollView>
    </View>
  );
}
