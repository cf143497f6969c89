import type { Place } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Pill } from '@/components/ui/Pill';
import { splitLabel } from '@/lib/discovery/placeName';
import type { IconName } from '@/theme/icons';

interface Props {
  title: string;
  icon: IconName;
  places: Place[];
  onChoose: (place: Place) => void;
}

function PlaceCaveats({ centreOf, foreignPostcode }: Place) {
  const { t } = useTranslation();
  if (!centreOf && !foreignPostcode) return null;
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {foreignPostcode && (
        <Pill tone="amber" icon="earth-outline" label={t('shops.search.foreignPostcode')} />
      )}
      {centreOf ? (
        <Pill
          tone="grey"
          icon="business-outline"
          label={t('shops.search.centreOf', { town: centreOf })}
        />
      ) : null}
    </View>
  );
}

export function PlaceRows({ title, icon, places, onChoose }: Props) {
  if (places.length === 0) return null;
  return (
    <Menu title={title}>
      {places.map((place) => {
        const { heading, within } = splitLabel(place);
        return (
          <MenuRow
            key={place.label}
            icon={icon}
            tone="grey"
            title={heading}
            subtitle={within}
            onPress={() => onChoose(place)}
          >
            <PlaceCaveats {...place} />
          </MenuRow>
        );
      })}
    </Menu>
  );
}
