import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { ListPane } from '@/components/layout/ListPane';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { MarkAllRead } from '@/components/updates/MarkAllRead';
import { UpdateCard } from '@/components/updates/UpdateCard';
import { useOpenRepair } from '@/hooks/repairs/useOpenRepair';
import { useSide, useUnreadCount, useUpdates } from '@/hooks/updates/useUpdates';
import { useNow } from '@/hooks/useNow';
import { groupByDay } from '@/lib/updates/updateDays';

export function UpdatesScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const side = useSide();
  const open = useOpenRepair();
  const updates = useUpdates();
  const unread = useUnreadCount();
  return (
    <ListPane of="updates">
      <ScreenFrame title={t('updates.title')}>
        <CardList
          source={updates}
          groups={groupByDay(updates.data ?? [], now)}
          header={unread > 0 && <MarkAllRead unread={unread} />}
          opens={(update) => update.repair.id}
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
      </ScreenFrame>
    </ListPane>
  );
}
