import { haversineKm, type Pin, type Point, type Shop } from '@mendlane/domain';
import { t } from 'i18next';
import { boundsAround } from './mapBounds';
import { holds } from './mapFraming';

const MOST_MARKS = 150;

/** A pin as it is drawn. */
export interface Mark {
  key: string;
  label: string;
  pin: Pin;
  selected: boolean;
}

const toMark = (pin: Pin, selected: boolean): Mark => ({
  key: pin.shop?.id ?? `${pin.lat},${pin.lng},${pin.count}`,
  label:
    pin.count > 1
      ? t('mapView.cluster', { count: pin.count })
      : (pin.shop?.name ?? t('mapView.shop')),
  pin,
  selected,
});

/** The pins to mount: the most central if there are too many, and always the selected shop. */
export function marksFor(pins: Pin[], shop: Shop | null | undefined, centre: Point): Mark[] {
  const central =
    pins.length > MOST_MARKS
      ? [...pins]
          .sort((a, b) => haversineKm(centre, a) - haversineKm(centre, b))
          .slice(0, MOST_MARKS)
      : pins;
  // A pin of its own would hide the count of the shop's cluster, and take the taps meant for it.
  const chosen =
    shop &&
    (central.find((pin) => pin.shop?.id === shop.id) ??
      central.find((pin) => pin.count > 1 && holds(pin.bounds, shop)));
  const marks = central.map((pin) => toMark(pin, pin === chosen));
  if (!shop || chosen) return marks;
  const { lat, lng } = shop;
  return [...marks, toMark({ lat, lng, count: 1, bounds: boundsAround([shop]), shop }, true)];
}
