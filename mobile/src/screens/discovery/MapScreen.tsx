import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClusterSheet } from '@/components/discovery/ClusterSheet';
import { FilterChips } from '@/components/discovery/FilterChips';
import { MapButton } from '@/components/discovery/MapButton';
import { MapCards } from '@/components/discovery/MapCards';
import { ShopMap } from '@/components/discovery/map/ShopMap';
import { Column } from '@/components/layout/Column';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFreshResults } from '@/hooks/discovery/useFreshResults';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { useResultsMap } from '@/hooks/discovery/useResultsMap';
import { useShopResults } from '@/hooks/discovery/useShopResults';
import { canShowMap } from '@/platform/canShowMap';

const USUAL_CARDS_HEIGHT = 200;

export function MapScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { origin, chooseArea, leaveArea } = useOrigin();
  const firstShop = useShopResults().data?.[0];
  const { map, movedTo, showFirstView, chooser } = useResultsMap({ fullScreen: true });
  const [covered, setCovered] = useState(USUAL_CARDS_HEIGHT + bottom);
  useFreshResults();

  return (
    <ScreenFrame
      title={origin ? t(`explore.near.${origin.kind}`, { place: origin.name }) : t('explore.title')}
    >
      <View className="border-b border-hairline bg-card">
        <Column className="py-1">
          <FilterChips />
        </Column>
      </View>
      <View className="flex-1 justify-end overflow-hidden bg-well">
        {!canShowMap && <EmptyState icon="map-outline" title={t('explore.unavailable')} />}
        {map && (
          <ShopMap
            {...map}
            selectedShop={map.selectedShop ?? firstShop}
            insets={{ bottom: covered }}
            label={t('explore.label')}
          />
        )}
        {movedTo && (
          <View className="absolute top-3 self-center">
            <MapButton
              worded
              icon="search"
              label={t('explore.searchArea')}
              onPress={() => chooseArea(movedTo)}
            />
          </View>
        )}
        <View
          style={[styles.overlay, { paddingBottom: bottom + 12 }]}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setCovered(layout.height)}
        >
          <MapCards
            controls={
              <MapButton
                icon="locate"
                label={t('explore.recentre')}
                onPress={origin?.kind === 'area' ? leaveArea : showFirstView}
              />
            }
          />
        </View>
      </View>
      {chooser && <ClusterSheet {...chooser} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
