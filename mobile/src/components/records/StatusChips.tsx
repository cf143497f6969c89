import { CLOSED_STATUSES } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { FilterProps } from '@/lib/records/recordFilters';

export function StatusChips({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {[undefined, ...CLOSED_STATUSES].map((status) => {
        const selected = status === filters.status;
        return (
          <Chip
            key={status ?? 'all'}
            label={t(status ? `status.${status}` : 'history.filters.all')}
            selected={selected}
            onPress={() => onChange({ ...filters, status: selected ? undefined : status })}
          />
        );
      })}
    </ChipRow>
  );
}
