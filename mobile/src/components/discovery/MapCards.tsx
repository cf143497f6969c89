import { shopFactsAt, shopMatcher, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '@/components/layout/Column';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useNeedPrice } from '@/hooks/discovery/useNeedPrice';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { useSelectedShop } from '@/hooks/discovery/useSelectedShop';
import { useNeed, useShopFilters } from '@/hooks/discovery/useShopFilters';
import { useShopResults } from '@/hooks/discovery/useShopResults';
import { useNow } from '@/hooks/useNow';
import { describeFailure } from '@/lib/problems';
import { MapButton } from './MapButton';
import { ShopCarousel } from './ShopCarousel';

function NoCards() {
  const { t } = useTranslation();
  const { data, error, refresh } = useShopResults();
  const { active, clear } = useShopFilters();
  if (data && !error) {
    return (
      <Notice
        role="status"
        icon="storefront-outline"
        title={t('explore.none')}
        text={t('explore.noneHelp')}
      >
        {active.length > 0 && (
          <Button look="secondary" label={t('shops.filters.clear')} onPress={clear} />
        )}
      </Notice>
    );
  }
  if (!error) return <Skeleton cards={1} />;
  return (
    <Notice role="alert" tone="rose" {...describeFailure(error)}>
      <Button look="secondary" label={t('common.tryAgain')} icon="refresh" onPress={refresh} />
    </Notice>
  );
}

/** The results as a row of cards, with the map's own `controls` above them. */
export function MapCards({ controls }: { controls: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { origin } = useOrigin();
  const { data: listed = [], loadMore } = useShopResults();
  const { selected, select } = useSelectedShop();
  const matches = shopMatcher(useShopFilters().filters, shopFactsAt(now));

  // A pin's shop may lie past the loaded pages. Its card leads the row, and stays once swiped from.
  const [unlisted, setUnlisted] = useState<Shop>();
  const isUnlisted = (shop: Shop) => listed.every(({ id }) => id !== shop.id);
  if (selected ? isUnlisted(selected) && selected.id !== unlisted?.id : unlisted) {
    setUnlisted(selected ?? undefined);
  }
  const price = useNeedPrice(unlisted?.id, useNeed().need);
  const shops =
    unlisted && isUnlisted(unlisted) && matches(unlisted)
      ? [{ ...unlisted, price }, ...listed]
      : listed;
  const index = Math.max(
    0,
    shops.findIndex(({ id }) => id === selected?.id),
  );
  const stepTo = (shop?: Shop) => ({ disabled: !shop, onPress: () => select(shop ?? null) });

  return (
    <>
      {shops.length > 1 && (
        <View className="absolute left-4 top-0 flex-row gap-2">
          <MapButton
            icon="chevron-back"
            label={t('explore.previous')}
            {...stepTo(shops[index - 1])}
          />
          <MapButton
            icon="chevron-forward"
            label={t('explore.next')}
            {...stepTo(shops[index + 1])}
          />
        </View>
      )}
      <View className="mb-2 mr-4 self-end">{controls}</View>
      {shops.length === 0 ? (
        <Column>
          <NoCards />
        </Column>
      ) : (
        <ShopCarousel
          shops={shops}
          index={index}
          origin={origin}
          now={now}
          onSwipeTo={select}
          onEndReached={loadMore}
          onOpen={(shop) => {
            select(shop);
            navigation.navigate('ShopDetail', { shopId: shop.id });
          }}
        />
      )}
    </>
  );
}
