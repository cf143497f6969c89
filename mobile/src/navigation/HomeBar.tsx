import { useNavigation } from '@react-navigation/native';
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
import { useWideScreen } from '@/theme/useWideScreen';
import type { BarProps, TabName } from './routes';

interface Props extends BarProps {
  /** `unread` counts the repairs with news that a tab lists. */
  tabs: { name: TabName; title: string; unread?: number }[];
}

/** The brand, the account buttons and the top tabs: two rows on a phone, one in a wide window. */
export function HomeBar({ tabs, current, onSelect }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const wide = useWideScreen();
  const { shopId } = useUser();
  const unreadUpdates = useUnreadCount();

  const tabRow = tabs.map(({ name, title, unread = 0 }) => {
    const selected = name === current;
    return (
      <Tappable
        key={name}
        role="tab"
        aria-selected={selected}
        haptic="select"
        onPress={() => onSelect(name)}
        className={`min-h-12 shrink flex-row items-center justify-center gap-1.5 border-b-[3px] ${
          wide ? 'min-w-[120px] px-4 pt-[3px]' : 'min-w-[28%] grow'
        } ${selected ? 'border-brand' : 'border-card'}`}
      >
        <Text
          weight={selected ? 'bold' : 'semibold'}
          color={selected ? 'link' : 'muted'}
          growth="slight"
          className="shrink text-center"
        >
          {title}
        </Text>
        <CountBadge count={unread} label={t('common.unread', { count: unread })} />
      </Tappable>
    );
  });
  const buttons = (
    <View className="flex-row gap-[3px] min-[340px]:gap-2">
      {shopId !== null && <NewRepairButton />}
      <Bell unread={unreadUpdates} onPress={() => navigation.navigate('Updates')} />
      <IconButton
        icon="person-outline"
        label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );

  return (
    <View role="banner">
      <View className="border-b border-hairline bg-card" style={{ paddingTop: top }}>
        {wide ? (
          <View className="min-h-16 flex-row items-center gap-8 px-4">
            <Wordmark />
            <View role="tablist" className="flex-1 flex-row self-stretch">
              {tabRow}
            </View>
            {buttons}
          </View>
        ) : (
          <>
            <Column className="flex-row items-center justify-between pb-1 pt-3">
              <Wordmark />
              {buttons}
            </Column>
            <Column role="tablist" className="flex-row">
              {tabRow}
            </Column>
          </>
        )}
      </View>
      <ConnectionBar />
    </View>
  );
}
