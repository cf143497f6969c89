import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { listRadii } from '@/lib/discovery/distance';
import { describeFilter } from '@/lib/discovery/shopChoices';

/** How far the search reaches, when it stops anywhere, with the way to widen it. */
export function ReachChip() {
  const { t } = useTranslation();
  const { filters, change } = useShopFilters();
  const [choosing, setChoosing] = useState(false);
  if (filters.withinKm === undefined) return null;
  return (
    <>
      <Chip
        selected
        icon="navigate-outline"
        trailingIcon="chevron-down"
        label={describeFilter('withinKm', filters)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet
          title={t('shops.filters.distance')}
          options={[...listRadii(), undefined].map((withinKm) => ({
            value: withinKm,
            label: describeFilter('withinKm', { withinKm }),
          }))}
          value={filters.withinKm}
          onChange={(withinKm) => change({ withinKm })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
