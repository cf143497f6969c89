import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { RepairHeadline } from '@/components/repairs/RepairHeadline';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHistory } from '@/hooks/useRepairs';
import { formatInstant } from '@/lib/dates';
import { groupByClosingMonth } from '@/lib/repairGroups';
import { useOpenRepair } from '@/navigation/useOpenRepair';
import { FindShopButton } from '@/screens/repairs/FindShopButton';

export function HistoryScreen() {
  const { t } = useTranslation();
  const open = useOpenRepair();
  const history = useHistory();
  return (
    <CardList
      source={history}
      groups={groupByClosingMonth(history.data ?? [])}
      renderCard={(record) => (
        <Card onPress={() => open(record.id)}>
          <RepairHeadline
            repair={record}
            tone={record.status === 'collected' ? 'blue' : 'grey'}
            subtitle={`${record.shop.name} · ${formatInstant(record.updatedAt, 'dayMonth')}`}
          />
        </Card>
      )}
      empty={
        <EmptyState
          icon="documents-outline"
          title={t('history.empty')}
          text={t('history.emptyHelp')}
        >
          <FindShopButton />
        </EmptyState>
      }
    />
  );
}
