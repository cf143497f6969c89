import { haversineKm, type Point } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { MapButton } from '@/components/discovery/MapButton';
import { ShopMap } from '@/components/discovery/map/ShopMap';
import { Icon } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { CLOSEST_ZOOM, FURTHEST_ZOOM } from '@/lib/discovery/mapBounds';
import type { Frame } from '@/lib/discovery/mapCamera';
import { centredOn, pinAt } from '@/lib/discovery/mapFraming';
import type { MapViewChange } from '@/lib/discovery/mapProps';
import { areaOf, boundsOfPin, isAtDoor, type ShopPin } from '@/lib/discovery/pinArea';
import { isSameSpot } from '@/lib/shop/placement';
import { canShowMap } from '@/platform/canShowMap';

/** Further out, the crosshair covers a whole block. */
const DOOR_ZOOM = 16;
const ZOOM_STEP = 2;
const SAME_DOOR_KM = 0.004;
const SHOWS_STREETS = Platform.OS !== 'web';

const frameOf = (spot: ShopPin): Frame =>
  isAtDoor(spot) && SHOWS_STREETS ? centredOn(spot, DOOR_ZOOM + 1) : boundsOfPin(spot);

const round = (degrees: number) => Number(degrees.toFixed(6));

/** A map that is moved under a crosshair. Looking around changes nothing until the pin is put down. */
export function PinPicker({ spot, onPin }: { spot: ShopPin; onPin: (door: Point) => void }) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState(() => frameOf(spot));
  const [view, setView] = useState<MapViewChange>();
  const isOnSpot = !view || haversineKm(view.centre, spot) < SAME_DOOR_KM;
  const [shown, setShown] = useState(spot);
  if (!isSameSpot(shown, spot)) {
    setShown(spot);
    if (!view || !isOnSpot) setFrame(frameOf(spot));
  }
  if (!canShowMap) return null;

  const isClose = view !== undefined && view.zoom >= DOOR_ZOOM;
  const zoomBy = (step: number) => () => {
    if (!view) return;
    const zoom = Math.max(FURTHEST_ZOOM, Math.min(CLOSEST_ZOOM, view.zoom + step));
    setFrame(centredOn(view.centre, zoom));
  };
  const area = areaOf(spot);

  return (
    <>
      <View className="h-[280px] items-center justify-center overflow-hidden rounded-hero border border-hairline bg-well">
        <ShopMap
          label={t('shopForm.pin.map')}
          frame={frame}
          area={isClose ? undefined : area}
          pins={area ? [] : [pinAt(spot)]}
          onViewChange={setView}
        />
        {(area ?? (isClose && !isOnSpot)) && (
          <View style={styles.crosshair}>
            <Icon name="locate-outline" size={36} color="ink" growth="none" />
          </View>
        )}
        <View className="absolute bottom-2.5 right-2.5 gap-2">
          <MapButton icon="add" label={t('shopForm.pin.zoomIn')} onPress={zoomBy(ZOOM_STEP)} />
          <MapButton icon="remove" label={t('shopForm.pin.zoomOut')} onPress={zoomBy(-ZOOM_STEP)} />
        </View>
        {isClose && !isOnSpot && (
          <View className="absolute top-2.5 max-w-[90%]">
            <MapButton
              worded
              icon="location"
              label={t('shopForm.pin.put')}
              onPress={() => onPin({ lat: round(view.centre.lat), lng: round(view.centre.lng) })}
            />
          </View>
        )}
      </View>
      <IconLine
        icon="move-outline"
        text={t(SHOWS_STREETS ? 'shopForm.pin.howTo' : 'shopForm.pin.noStreets')}
      />
    </>
  );
}

const styles = StyleSheet.create({ crosshair: { pointerEvents: 'none' } });
