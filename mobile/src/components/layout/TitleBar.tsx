import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Column } from './Column';

export function TitleBar({ title, action }: { title: string; action?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === route.key);
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="banner"
      className="z-10 border-b border-hairline bg-card"
      style={{ paddingTop: top }}
    >
      <Column className="flex-row items-center gap-2 py-2.5">
        <View className="min-h-[44px] w-[44px]">
          {!isFirst && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <Text
          variant="lead"
          weight="bold"
          headingLevel={1}
          growth="slight"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="w-[44px]">{action}</View>
      </Column>
    </View>
  );
}
