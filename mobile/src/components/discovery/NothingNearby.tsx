import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useEmptyCause } from '@/hooks/discovery/useEmptyCause';
import { useOrigin, type Origin } from '@/hooks/discovery/useOrigin';
import { useServedTowns } from '@/hooks/discovery/useServedTowns';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { formatDistance } from '@/lib/discovery/distance';
import { describeFilter } from '@/lib/discovery/shopChoices';

function Unserved({ origin }: { origin: Origin }) {
  const { t } = useTranslation();
  const { choosePlace } = useOrigin();
  const [town] = useServedTowns(origin);
  return (
    <Notice
      role="status"
      icon="storefront-outline"
      title={t(`shops.none.unserved.${origin.kind}`, { place: origin.name })}
      text={
        town &&
        t('shops.none.nearestTown', { town: town.name, distance: formatDistance(origin, town) })
      }
    >
      {town && (
        <Button
          label={t('shops.none.showTown', { town: town.name })}
          icon="arrow-forward"
          onPress={() => choosePlace(town)}
        />
      )}
    </Notice>
  );
}

/** Why the search found nothing close by, with the one step that will find something. */
export function NothingNearby() {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const { filters, change, clear } = useShopFilters();
  const cause = useEmptyCause(filters);

  if (!cause) return <Skeleton cards={1} />;
  if (cause === 'unserved') {
    return origin ? (
      <Unserved origin={origin} />
    ) : (
      <EmptyState icon="storefront-outline" title={t('shops.none.anywhere')} />
    );
  }
  const filter = cause === 'severalFilters' ? undefined : describeFilter(cause, filters);
  return (
    <Notice
      role="status"
      icon="options-outline"
      title={
        origin
          ? t(`shops.none.filteredNear.${origin.kind}`, { place: origin.name })
          : t('shops.none.filtered')
      }
      text={filter ? t('shops.none.relax', { filter }) : t('shops.none.relaxSeveral')}
    >
      {filter ? (
        <Button
          label={t('shops.none.remove', { filter })}
          onPress={() => change({ [cause]: undefined })}
        />
      ) : (
        <Button label={t('shops.filters.clear')} onPress={clear} />
      )}
    </Notice>
  );
}
