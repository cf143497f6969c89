import { LIMITS } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { useShopResults } from '@/hooks/discovery/useShopResults';
import { formatRadius, listRadii } from '@/lib/discovery/distance';
import { MIN_RATINGS } from '@/lib/discovery/shopChoices';
import { HoursChip, KindChips, RatingChip } from './FilterChips';

function DistanceChoice() {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const { filters, change } = useShopFilters();
  if (!origin) {
    return (
      <Section title={t('shops.filters.distance')}>
        <Text variant="meta">{t('shops.filters.needsOrigin')}</Text>
      </Section>
    );
  }
  return (
    <Section title={t(`shops.filters.distanceFrom.${origin.kind}`, { place: origin.name })}>
      <ChipWrap>
        <Chip
          label={t('shops.filters.anyDistance')}
          selected={filters.withinKm === undefined}
          onPress={() => change({ withinKm: undefined })}
        />
        {listRadii().map((km) => (
          <Chip
            key={km}
            label={formatRadius(km)}
            selected={km === filters.withinKm}
            onPress={() => change({ withinKm: km === filters.withinKm ? undefined : km })}
          />
        ))}
      </ChipWrap>
    </Section>
  );
}

/** Each choice applies at once, so the button can say how many shops are left. */
export function FilterSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { active, clear } = useShopFilters();
  const { nearby } = useShopResults();
  const counted = nearby !== undefined && nearby < LIMITS.nearbyCount;
  return (
    <Sheet
      title={t('shops.filters.title')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button
            look="secondary"
            label={t('shops.filters.clear')}
            disabled={active.length === 0}
            onPress={clear}
          />
          <Button
            label={
              counted ? t('shops.filters.showCount', { count: nearby }) : t('shops.filters.show')
            }
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      <Section title={t('shops.filters.kind')}>
        <ChipWrap>
          <KindChips />
        </ChipWrap>
      </Section>
      <Section title={t('shops.filters.hours')}>
        <ChipWrap>
          <HoursChip name="openNow" />
          <HoursChip name="openWeekends" />
        </ChipWrap>
      </Section>
      <Section title={t('need.rating')}>
        <ChipWrap>
          {MIN_RATINGS.map((minRating) => (
            <RatingChip key={minRating} minRating={minRating} />
          ))}
        </ChipWrap>
      </Section>
      <DistanceChoice />
    </Sheet>
  );
}
