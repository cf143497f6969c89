import { DEVICE_KINDS } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { describeFilter, MIN_RATINGS } from '@/lib/discovery/shopChoices';
import { KIND_ICONS } from '@/theme/icons';
import { NeedChips } from './NeedChips';
import { ReachChip } from './ReachChip';

const HOURS_ICONS = { openNow: 'time-outline', openWeekends: 'calendar-outline' } as const;

export function HoursChip({ name }: { name: keyof typeof HOURS_ICONS }) {
  const { filters, change } = useShopFilters();
  return (
    <Chip
      icon={HOURS_ICONS[name]}
      label={describeFilter(name, filters)}
      selected={filters[name] === true}
      onPress={() => change({ [name]: filters[name] ? undefined : true })}
    />
  );
}

export function RatingChip({ minRating }: { minRating: number | undefined }) {
  const { filters, change } = useShopFilters();
  const selected = minRating === filters.minRating;
  return (
    <Chip
      icon="star"
      label={describeFilter('minRating', { minRating })}
      selected={selected}
      onPress={() => change({ minRating: selected ? undefined : minRating })}
    />
  );
}

export function KindChips() {
  const { t } = useTranslation();
  const { filters, change } = useShopFilters();
  return DEVICE_KINDS.map((kind) => (
    <Chip
      key={kind}
      icon={KIND_ICONS[kind]}
      label={t(`deviceKinds.${kind}`)}
      selected={kind === filters.kind}
      onPress={() => change({ kind: kind === filters.kind ? undefined : kind })}
    />
  ));
}

/** Filters that are on come early, so that a remembered one is not hidden past the edge. */
export function FilterChips({ underSearch }: { underSearch?: boolean }) {
  const { filters, change } = useShopFilters();
  return (
    <ChipRow>
      {filters.name !== undefined && (
        <Chip
          selected
          icon="search-outline"
          trailingIcon="close"
          label={describeFilter('name', filters)}
          onPress={() => change({ name: undefined })}
        />
      )}
      <ReachChip />
      <NeedChips underSearch={underSearch} />
      <HoursChip name="openNow" />
      {filters.openWeekends && <HoursChip name="openWeekends" />}
      <RatingChip minRating={filters.minRating ?? MIN_RATINGS[0]} />
    </ChipRow>
  );
}
