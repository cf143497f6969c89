import { DEVICE_KINDS, type Repair } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountData } from '@context/SessionContext';
import { CardList } from '@/components/layout/CardList';
import { ListPane } from '@/components/layout/ListPane';
import { NextPage } from '@/components/layout/NextPage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ExportRow } from '@/components/records/ExportRow';
import { NoMatchingRecords } from '@/components/records/NoMatchingRecords';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordSearch } from '@/components/records/RecordSearch';
import { StatusChips } from '@/components/records/StatusChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { useShopRecords } from '@/hooks/records/useShopRecords';
import { useOpenRepair } from '@/hooks/repairs/useOpenRepair';
import { useNow } from '@/hooks/useNow';
import { useIsInPane } from '@/hooks/usePane';
import { describeFilters, type RecordFilters } from '@/lib/records/recordFilters';
import { groupByClosingMonth } from '@/lib/repairs/repairGroups';

const YEARS_OFFERED = 8;

export function RecordsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const openRepair = useOpenRepair();
  const inPane = useIsInPane();
  const { replica } = useAccountData();
  const [filters, setFilters] = useState<RecordFilters>({});
  const filtering = { filters, onChange: setFilters };
  const records = useShopRecords(filters);
  const listed = records.data ?? [];
  const hasNone = records.data?.length === 0 && describeFilters(filters).length === 0;

  const listChoices = () => ({
    devices: DEVICE_KINDS.map((kind) => ({ value: kind, label: t(`kinds.many.${kind}`) })),
    years: Array.from({ length: YEARS_OFFERED }, (_, age) => now.getFullYear() - age),
  });
  const open = (record: Repair) => {
    replica.accept({ repairs: [record] });
    openRepair(record.id);
  };

  return (
    <ListPane of="records" summary={!hasNone && <ExportRow />}>
      <ScreenFrame title={t('shopRecords.title')}>
        {!hasNone && <RecordSearch {...filtering} of="shopRecords" listChoices={listChoices} />}
        <CardList
          source={records}
          subject={JSON.stringify(filters)}
          groups={inPane ? [{ items: listed }] : groupByClosingMonth(listed)}
          renderCard={(record) => (
            <RecordCard side="staff" record={record} now={now} onPress={() => open(record)} />
          )}
          onEndReached={records.loadMore}
          header={
            !hasNone && (
              <>
                {!filters.q && !inPane && <ExportRow />}
                <StatusChips {...filtering} />
              </>
            )
          }
          footer={<NextPage of="shopRecords" results={records} />}
          empty={
            hasNone ? (
              <EmptyState
                icon="documents-outline"
                title={t('shopRecords.empty')}
                text={t('history.emptyHelp')}
              />
            ) : (
              <NoMatchingRecords {...filtering} />
            )
          }
        />
      </ScreenFrame>
    </ListPane>
  );
}
