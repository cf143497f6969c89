import { DEVICE_KINDS, type DeviceKind } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { describeFilter } from '@/lib/discovery/shopChoices';
import { KIND_ICONS } from '@/theme/icons';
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

export function KindChips({ first }: { first?: DeviceKind }) {
  const { t } = useTranslation();
  const { filters, change } = useShopFilters();
  const kinds = first ? [...new Set([first, ...DEVICE_KINDS])] : DEVICE_KINDS;
  return kinds.map((kind) => (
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
export function FilterChips({ neverWraps }: { neverWraps?: boolean }) {
  const { filters, change } = useShopFilters();
  // Read once, so that chips do not change places under a finger.
  const [remembered] = useState(filters.kind);
  return (
    <ChipRow neverWraps={neverWraps}>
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
      <HoursChip name="openNow" />
      {filters.openWeekends && <HoursChip name="openWeekends" />}
      <KindChips first={remembered} />
    </ChipRow>
  );
}
