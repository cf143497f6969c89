import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { ConnectionBar } from '@/components/layout/ConnectionBar';
import { TitleBar } from '@/components/layout/TitleBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { MarkAllRead } from '@/components/updates/MarkAllRead';
import { UpdateCard } from '@/components/updates/UpdateCard';
import { useSide, useUnreadCount, useUpdates } from '@/hooks/updates/useUpdates';
import { useNow } from '@/hooks/useNow';
import { groupByDay } from '@/lib/updates/updateDays';
import { useOpenRepair } from '@/navigation/useOpenRepair';

export function UpdatesScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const side = useSide();
  const open = useOpenRepair();
  const updates = useUpdates();
  const unread = useUnreadCount();
  return (
    <View className="flex-1 bg-page">
      <TitleBar title={t('updates.title')} />
      <View role="main" className="flex-1">
        <ConnectionBar />
        <CardList
          source={updates}
          groups={groupByDay(updates.data ?? [], now)}
          header={unread > 0 && <MarkAllRead unread={unread} />}
          renderCard={(update) => (
            <UpdateCard update={update} side={side} onPress={() => open(update.repair.id)} />
          )}
          empty={
            <EmptyState
              icon="notifications-outline"
              title={t('updates.empty')}
              text={t(`updates.emptyHelp.${side}`)}
            />
          }
          footer={
            updates.hasOlder && (
              <Text variant="meta" className="pt-2 text-center">
                {t('updates.older')}
              </Text>
            )
          }
        />
      </View>
    </View>
  );
}
