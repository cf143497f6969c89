import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { RepairCard } from '@/components/repairs/RepairCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/hooks/useNow';
import { useRepairs } from '@/hooks/useRepairs';
import { groupForCustomer } from '@/lib/repairGroups';
import { useOpenRepair } from '@/navigation/useOpenRepair';
import { FindShopButton } from './FindShopButton';

export function RepairsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const open = useOpenRepair();
  const repairs = useRepairs();
  return (
    <CardList
      source={repairs}
      groups={groupForCustomer(repairs.data ?? [])}
      renderCard={(repair) => (
        <RepairCard repair={repair} now={now} onPress={() => open(repair.id)} />
      )}
      empty={
        <EmptyState icon="construct-outline" title={t('repairs.empty')}>
          <FindShopButton />
        </EmptyState>
      }
    />
  );
}
