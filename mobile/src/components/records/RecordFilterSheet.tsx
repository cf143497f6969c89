import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { FilterChoices, FilterProps, RecordFilters } from '@/lib/records/recordFilters';

export interface FilterSheetProps extends FilterProps {
  listChoices: () => FilterChoices;
  /** How many records the filters leave, where that is known. */
  count?: number;
}

export const countSheetFilters = ({ device, year, inWarranty }: RecordFilters): number =>
  [device, year, inWarranty].filter(Boolean).length;

export function RecordFilterSheet(props: FilterSheetProps & { onClose: () => void }) {
  const { filters, onChange, listChoices, count, onClose } = props;
  const { t } = useTranslation();
  const { devices, years } = listChoices();
  const change = (changed: RecordFilters) => onChange({ ...filters, ...changed });
  return (
    <Sheet
      title={t('history.filters.title')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button
            look="secondary"
            label={t('history.filters.clear')}
            disabled={countSheetFilters(filters) === 0}
            onPress={() => onChange({ q: filters.q, status: filters.status })}
          />
          <Button
            label={
              count === undefined
                ? t('history.filters.show')
                : t('history.filters.showCount', { count })
            }
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      <Section title={t('history.filters.warranty')}>
        <ChipWrap>
          <Chip
            icon="shield-checkmark-outline"
            label={t('history.filters.inWarranty')}
            selected={filters.inWarranty === true}
            onPress={() => change({ inWarranty: filters.inWarranty ? undefined : true })}
          />
        </ChipWrap>
      </Section>
      <Section title={t('history.filters.year')}>
        <ChipWrap>
          {years.map((year) => (
            <Chip
              key={year}
              label={String(year)}
              selected={year === filters.year}
              onPress={() => change({ year: year === filters.year ? undefined : year })}
            />
          ))}
        </ChipWrap>
      </Section>
      <Section title={t('history.filters.device')}>
        <ChipWrap>
          {devices.map((device) => {
            const selected = device.value === filters.device?.value;
            return (
              <Chip
                key={device.value}
                label={device.label}
                selected={selected}
                onPress={() => change({ device: selected ? undefined : device })}
              />
            );
          })}
        </ChipWrap>
      </Section>
    </Sheet>
  );
}
