import { haversineKm, LIMITS, type Point, type Shop } from '@mendlane/domain';
import { t } from 'i18next';
import type { Group } from '@/lib/groups';

interface Search {
  origin: Point | null;
  withinKm: number | undefined;
  selected: Shop | null;
}

/** The selected shop leads, beside the map, whichever page it belongs to. */
export function groupShops(shops: Shop[], search: Search): Group<Shop>[] {
  const { origin, withinKm = LIMITS.nearbyKm, selected } = search;
  const lifted = selected && selected.id !== shops[0]?.id ? selected : null;
  const rest = shops.filter(({ id }) => id !== lifted?.id);
  const isFar = (shop: Shop) => origin !== null && haversineKm(origin, shop) > withinKm;
  return [
    { title: t('shops.fromMap'), items: lifted ? [lifted] : [] },
    { title: lifted ? t('shops.others') : undefined, items: rest.filter((shop) => !isFar(shop)) },
    { title: t('shops.further'), items: rest.filter(isFar) },
  ];
}
