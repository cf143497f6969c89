import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HistoryHero } from '@/components/history/HistoryHero';
import { NoMatchingRecords } from '@/components/history/NoMatchingRecords';
import { RecordCard } from '@/components/history/RecordCard';
import { RecordSearch } from '@/components/history/RecordSearch';
import { StatusChips } from '@/components/history/StatusChips';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/hooks/useNow';
import { useHistory } from '@/hooks/useRepairs';
import { choicesIn, filterRecords, type RecordFilters } from '@/lib/recordFilters';
import { groupByClosingMonth } from '@/lib/repairGroups';
import { useOpenRepair } from '@/navigation/useOpenRepair';
import { FindShopButton } from '@/screens/repairs/FindShopButton';
import { DevicesButton, ExportRow } from './HistoryTools';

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
  const hasRecords = records.length > 0;

  return (
    <View className="flex-1 bg-page">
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
        groups={groupByClosingMonth(found)}
        renderCard={(record) => (
          <RecordCard record={record} now={now} onPress={() => open(record.id)} />
        )}
        header={
          hasRecords && (
            <>
              <HistoryHero records={found} now={now} />
              {!applied.q && (
                <ExportRow>
                  <DevicesButton />
                </ExportRow>
              )}
              <StatusChips {...filtering} />
            </>
          )
        }
        empty={
          hasRecords ? (
            <NoMatchingRecords {...filtering} />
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
    </View>
  );
}
