import type { Update } from '@mendlane/domain';
import { useState } from 'react';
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
  // A repair has many updates, and only the one that opened it is marked.
  const [chosenId, setChosenId] = useState<string>();
  const choose = ({ id, repair }: Update) => {
    setChosenId(id);
    open(repair.id);
  };
  return (
    <ListPane of="updates">
      <ScreenFrame title={t('updates.title')}>
        <CardList
          source={updates}
          groups={groupByDay(updates.data ?? [], now)}
          header={unread > 0 && <MarkAllRead unread={unread} />}
          opens={({ id, repair }) => (id === chosenId ? repair.id : id)}
          renderCard={(update) => (
            <UpdateCard update={update} side={side} onPress={() => choose(update)} />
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
