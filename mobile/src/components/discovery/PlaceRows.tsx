import type { Place } from '@mendlane/domain';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { splitLabel } from '@/lib/discovery/placeName';
import type { IconName } from '@/theme/icons';

interface Props {
  title: string;
  icon: IconName;
  places: Place[];
  onChoose: (place: Place) => void;
}

export function PlaceRows({ title, icon, places, onChoose }: Props) {
  if (places.length === 0) return null;
  return (
    <Menu title={title}>
      {places.map((place) => {
        const { name, within } = splitLabel(place);
        return (
          <MenuRow
            key={place.label}
            icon={icon}
            tone="grey"
            title={name}
            subtitle={within}
            onPress={() => onChoose(place)}
          />
        );
      })}
    </Menu>
  );
}
