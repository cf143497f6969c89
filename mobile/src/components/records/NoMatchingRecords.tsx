import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { describeFilters, type FilterProps } from '@/lib/records/recordFilters';

export function NoMatchingRecords({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const active = describeFilters(filters);
  const onlyWords = active.every(({ name }) => name === 'q');
  return (
    <EmptyState
      icon="search-outline"
      title={t('history.noMatch.title')}
      text={t(onlyWords ? 'history.noMatch.words' : 'history.noMatch.filters')}
    >
      {!onlyWords && (
        <View className="flex-row flex-wrap justify-center gap-x-2">
          {active.map(({ name, label }) => (
            <Chip
              key={name}
              icon="close"
              label={t('history.noMatch.remove', { filter: label })}
              onPress={() => onChange({ ...filters, [name]: undefined })}
            />
          ))}
        </View>
      )}
      <Button label={t('history.noMatch.showAll')} onPress={() => onChange({})} />
    </EmptyState>
  );
}
