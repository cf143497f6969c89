import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Wordmark } from '@/components/ui/Wordmark';

/** Takes the place of the whole app. It needs no provider, since one may be what failed. */
export function BlockingScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView
      role="main"
      className="flex-1 bg-page"
      contentContainerClassName="grow items-center justify-center pt-16"
    >
      <Wordmark />
      <View role="alert" className="w-full">
        <EmptyState {...props} />
      </View>
    </ScrollView>
  );
}
