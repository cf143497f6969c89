import { haversineKm, LIMITS, type Point, type Shop, type ShopSort } from '@mendlane/domain';
import { t } from 'i18next';
import type { Group } from '@/lib/groups';
import { formatRadius } from './distance';

interface Search {
  origin: Point | null;
  withinKm: number | undefined;
  sort?: ShopSort;
  selected: Shop | null;
}

/** The selected shop leads, beside the map, and a heading marks where the order starts again. */
export function groupShops(shops: Shop[], search: Search): Group<Shop>[] {
  const { origin, withinKm: nearKm = LIMITS.nearbyKm, sort = 'nearest', selected } = search;
  const lifted = selected && selected.id !== shops[0]?.id ? selected : null;
  const farKm = sort === 'nearest' ? Infinity : LIMITS.searchKm;
  const between = (fromKm: number, toKm: number) =>
    shops.filter((shop) => {
      const km = origin ? haversineKm(origin, shop) : 0;
      return shop.id !== lifted?.id && km > fromKm && km <= toKm;
    });
  return [
    { title: t('shops.fromMap'), items: lifted ? [lifted] : [] },
    { title: lifted ? t('shops.others') : undefined, items: between(-1, nearKm) },
    { title: t('shops.further'), items: between(nearKm, farKm) },
    {
      title: t('explore.furthest', { distance: formatRadius(LIMITS.searchKm) }),
      items: between(farKm, Infinity),
    },
  ].filter(({ items }) => items.length > 0);
}
