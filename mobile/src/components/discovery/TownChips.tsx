import type { Place, Point } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { useServedTowns } from '@/hooks/discovery/useServedTowns';

interface Props {
  near: Point | null;
  onChoose: (place: Place) => void;
}

export function TownChips({ near, onChoose }: Props) {
  const { t } = useTranslation();
  const towns = useServedTowns(near);
  if (towns.length === 0) return null;
  return (
    <Section title={t('shops.origin.served')}>
      <ChipRow>
        {towns.map((town) => (
          <Chip
            key={town.label}
            icon="location-outline"
            label={town.name}
            onPress={() => onChoose(town)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
