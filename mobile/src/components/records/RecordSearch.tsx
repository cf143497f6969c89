import { LIMITS } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '@/components/layout/Column';
import { FilterToggle } from '@/components/ui/FilterToggle';
import { SearchField } from '@/components/ui/SearchField';
import { countSheetFilters, RecordFilterSheet, type FilterSheetProps } from './RecordFilterSheet';

/** Stays above a list of records as it scrolls. */
export function RecordSearch({
  of,
  ...sheet
}: FilterSheetProps & { of: 'history' | 'shopRecords' }) {
  const { t } = useTranslation();
  const { filters, onChange } = sheet;
  return (
    <Column className="flex-row gap-2.5 pb-1 pt-3.5">
      <View className="flex-1">
        <SearchField
          label={t(`${of}.search`)}
          placeholder={t(`${of}.searchHint`)}
          maxLength={LIMITS.searchChars}
          value={filters.q ?? ''}
          onChangeText={(q) => onChange({ ...filters, q })}
        />
      </View>
      <FilterToggle
        of="history"
        count={countSheetFilters(filters)}
        renderSheet={(close) => <RecordFilterSheet {...sheet} onClose={close} />}
      />
    </Column>
  );
}
