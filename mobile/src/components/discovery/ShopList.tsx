import { useNavigation } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { NextPage } from '@/components/layout/NextPage';
import { useSelectedShop } from '@/hooks/discovery/useSelectedShop';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { useShopResults } from '@/hooks/discovery/useShopResults';
import { useNow } from '@/hooks/useNow';
import { groupShops } from '@/lib/discovery/shopGroups';
import { LocationPrompt } from './LocationPrompt';
import { NothingNearby } from './NothingNearby';
import { ReachEnd } from './ReachEnd';
import { ResultsBar } from './ResultsBar';
import { ResultsMap } from './ResultsMap';
import { SavedShopsNote } from './SavedShopsNote';
import { ShopCard } from './ShopCard';

export function ShopList({ withMap }: { withMap: boolean }) {
  const navigation = useNavigation();
  const now = useNow();
  const { filters, sort, origin, settled } = useShopFilters();
  const { selected } = useSelectedShop();
  const results = useShopResults();
  const { data: shops, nearby, savedAt, expectingFix } = results;
  const needsOrigin = !origin && !(expectingFix && !shops);

  return (
    <CardList
      source={results}
      groups={
        shops ? groupShops(shops, { origin, withinKm: filters.withinKm, sort, selected }) : []
      }
      subject={hashKey([filters, sort])}
      revealedId={selected?.id}
      onEndReached={results.moreError ? undefined : results.loadMore}
      footer={
        <>
          <NextPage of="shops" results={results} />
          {Boolean(shops?.length) && !results.hasMore && <ReachEnd />}
        </>
      }
      renderCard={(shop) => (
        <ShopCard
          shop={shop}
          origin={origin}
          now={now}
          highlighted={shop.id === selected?.id}
          onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
        />
      )}
      header={
        settled && (
          <View className="-mt-3 gap-2.5">
            {needsOrigin ? (
              <LocationPrompt />
            ) : (
              withMap && <ResultsMap waits={!shops && !results.error} className="h-[200px]" />
            )}
            <ResultsBar nearby={nearby} />
            {savedAt ? (
              <SavedShopsNote results={results} savedAt={savedAt} />
            ) : (
              (nearby === 0 || shops?.length === 0) && <NothingNearby />
            )}
          </View>
        )
      }
    />
  );
}
