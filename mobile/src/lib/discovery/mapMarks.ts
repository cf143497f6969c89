import { addsTax, haversineKm, type FoundShop, type Pin, type Point } from '@mendlane/domain';
import { t } from 'i18next';
import { formatPrice } from '@/lib/money';
import { holds, pinAt } from './mapFraming';
import { describeShopPrice } from './need';

const MOST_MARKS = 150;

/** A pin as it is drawn. */
export interface Mark {
  key: string;
  label: string;
  pin: Pin;
  selected: boolean;
  price?: { amount: string; plusTax: boolean };
}

function toMark(pin: Pin, selected: boolean): Mark {
  const { shop, count } = pin;
  const mark = {
    key: shop?.id ?? `${pin.lat},${pin.lng},${count}`,
    label: count > 1 ? t('mapView.cluster', { count }) : (shop?.name ?? t('mapView.shop')),
    pin,
    selected,
  };
  if (!shop?.price) return mark;
  return {
    ...mark,
    label: t('need.pin', { name: shop.name, price: describeShopPrice(shop.price, shop) }),
    price: { amount: formatPrice(shop.price.fromMinor, shop.currency), plusTax: addsTax(shop) },
  };
}

/** The pins to mount: the most central if there are too many, and always the selected shop. */
export function marksFor(pins: Pin[], shop: FoundShop | null | undefined, centre: Point): Mark[] {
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
  return [...marks, toMark({ ...pinAt(shop), shop }, true)];
}
