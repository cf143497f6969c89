import type { Point } from '@mendlane/domain';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { refusalOf } from '@/lib/problems';

/** The places that a refused address could mean. */
export function PlaceChoices({
  error,
  onChoose,
}: {
  error: Error | null;
  onChoose: (point: Point) => unknown;
}) {
  const places = refusalOf(error)?.places;
  if (!places?.length) return null;
  return (
    <Menu>
      {places.map(({ label, lat, lng }) => (
        <MenuRow
          key={`${lat} ${lng}`}
          icon="location-outline"
          title={label}
          onPress={() => onChoose({ lat, lng })}
        />
      ))}
    </Menu>
  );
}
