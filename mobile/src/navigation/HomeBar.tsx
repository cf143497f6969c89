import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '@context/SessionContext';
import { NewRepairButton } from '@/components/bench/walk-in/NewRepairButton';
import { Column } from '@/components/layout/Column';
import { ConnectionBar } from '@/components/layout/ConnectionBar';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { Bell } from '@/components/updates/Bell';
import { useUnreadCount } from '@/hooks/updates/useUpdates';

interface Props extends MaterialTopTabBarProps {
  /** Repairs with news, by the tab that lists them. */
  unread: Record<string, number>;
}

/** The brand, the account buttons and the top tabs. */
export function HomeBar({ state, descriptors, navigation, unread }: Props) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { shopId } = useUser();
  const unreadUpdates = useUnreadCount();
  return (
    <View role="banner">
      <View className="border-b border-hairline bg-card" style={{ paddingTop: top }}>
        <Column className="flex-row items-center justify-between pb-1 pt-3">
          <Wordmark />
          <View className="flex-row gap-2">
            {shopId !== null && <NewRepairButton />}
            <Bell unread={unreadUpdates} onPress={() => navigation.navigate('Updates')} />
            <IconButton
              icon="person-outline"
              label={t('profile.title')}
              onPress={() => navigation.navigate('Profile')}
            />
          </View>
        </Column>
        <Column role="tablist" className="flex-row">
          {state.routes.map(({ key, name }, index) => {
            const selected = index === state.index;
            const count = unread[name] ?? 0;
            return (
              <Tappable
                key={key}
                role="tab"
                aria-selected={selected}
                haptic="select"
                onPress={() => navigation.navigate(name)}
                className={`min-h-12 min-w-[28%] shrink grow flex-row items-center justify-center gap-1.5 border-b-[3px] ${
                  selected ? 'border-brand' : 'border-card'
                }`}
              >
                <Text
                  weight={selected ? 'bold' : 'semibold'}
                  color={selected ? 'link' : 'muted'}
                  growth="slight"
                  className="shrink text-center"
                >
                  {descriptors[key]?.options.title}
                </Text>
                <CountBadge count={count} label={t('common.unread', { count })} />
              </Tappable>
            );
          })}
        </Column>
      </View>
      <ConnectionBar />
    </View>
  );
}
