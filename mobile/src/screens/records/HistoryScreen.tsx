import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { ListPane } from '@/components/layout/ListPane';
import { AddedRepairRows } from '@/components/records/AddedRepairRows';
import { DevicesButton } from '@/components/records/DevicesButton';
import { ExportRow } from '@/components/records/ExportRow';
import { HistoryHero } from '@/components/records/HistoryHero';
import { NoMatchingRecords } from '@/components/records/NoMatchingRecords';
import { RecordCard } from '@/components/records/RecordCard';
import { RecordSearch } from '@/components/records/RecordSearch';
import { StatusChips } from '@/components/records/StatusChips';
import { FindShopButton } from '@/components/repairs/FindShopButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAddedRepairs } from '@/hooks/records/useAddedRepairs';
import { useDevices } from '@/hooks/records/useDevices';
import { useOpenRepair } from '@/hooks/repairs/useOpenRepair';
import { useHistory } from '@/hooks/repairs/useRepairs';
import { useNow } from '@/hooks/useNow';
import { useIsInPane } from '@/hooks/usePane';
import { filterAddedRepairs } from '@/lib/records/addedRepairFilters';
import { choicesIn, filterRecords, type RecordFilters } from '@/lib/records/recordFilters';
import { groupByClosingMonth } from '@/lib/repairs/repairGroups';

export function HistoryScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const open = useOpenRepair();
  const history = useHistory();
  const [filters, setFilters] = useState<RecordFilters>({});
  // A keystroke shows at once, and the cards follow.
  const applied = useDeferredValue(filters);
  const filtering = { filters, onChange: setFilters };
  const records = history.data ?? [];
  const found = filterRecords(records, applied, now);
  const added = filterAddedRepairs(useAddedRepairs().data ?? [], useDevices().data ?? [], applied);
  const hasRecords = records.length > 0;
  const inPane = useIsInPane();
  const hero = hasRecords && <HistoryHero records={found} now={now} />;

  return (
    <ListPane of="history" summary={hero}>
      {hasRecords && (
        <RecordSearch
          {...filtering}
          of="history"
          listChoices={() => choicesIn(records)}
          count={found.length}
        />
      )}
      <CardList
        source={history}
        subject={JSON.stringify(applied)}
        // Most months hold one repair, so their headings would take a third of a pane.
        groups={inPane ? [{ items: found }] : groupByClosingMonth(found)}
        renderCard={(record) => (
          <RecordCard record={record} now={now} onPress={() => open(record.id)} />
        )}
        header={
          hasRecords && (
            <>
              {!inPane && hero}
              {!applied.q && (
                <ExportRow>
                  <DevicesButton />
                </ExportRow>
              )}
              <StatusChips {...filtering} />
            </>
          )
        }
        footer={<AddedRepairRows repairs={added} />}
        empty={
          hasRecords ? (
            added.length === 0 && <NoMatchingRecords {...filtering} />
          ) : (
            <EmptyState
              icon="documents-outline"
              title={t('history.empty')}
              text={t('history.emptyHelp')}
            >
              <FindShopButton />
              <DevicesButton />
            </EmptyState>
          )
        }
      />
    </ListPane>
  );
}
