import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { useIsInPane } from '@/hooks/usePane';
import { BackButton } from './BackButton';
import { Column } from './Column';

export function TitleBar({ title, action }: { title: string; action?: ReactNode }) {
  const inPane = useIsInPane();
  const { top } = useSafeAreaInsets();
  return (
    <View
      role={inPane ? undefined : 'banner'}
      className="z-10 border-b border-hairline bg-card"
      style={{ paddingTop: inPane ? 0 : top }}
    >
      <Column full={inPane} className="flex-row items-center gap-2 py-2.5">
        <View className="min-h-[44px] w-[44px]">
          <BackButton />
        </View>
        <Text
          variant="lead"
          weight="bold"
          headingLevel={1}
          growth="slight"
          numberOfLines={2}
          className="-my-0.5 flex-1 text-center"
        >
          {title}
        </Text>
        <View className="w-[44px]">{action}</View>
      </Column>
    </View>
  );
}
