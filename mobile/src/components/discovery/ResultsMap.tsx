import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShopMap } from '@/components/discovery/map/ShopMap';
import { useResultsMap } from '@/hooks/discovery/useResultsMap';
import { useOpenId } from '@/hooks/usePane';
import { ClusterSheet } from './ClusterSheet';
import { MapButton } from './MapButton';

/** The shared search as a map. */
export function ResultsMap({ className }: { className: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openId = useOpenId();
  const { map, chooser } = useResultsMap({
    openId,
    onSelect: ({ id }) => openId && navigation.navigate('ShopDetail', { shopId: id }),
  });
  return (
    <View className={`overflow-hidden rounded-hero border border-hairline bg-well ${className}`}>
      {map && <ShopMap {...map} label={t('explore.label')} />}
      <View className="absolute bottom-2.5 right-2.5">
        <MapButton
          icon="expand-outline"
          label={t('explore.expand')}
          onPress={() => navigation.navigate('ShopsMap')}
        />
      </View>
      {chooser && <ClusterSheet {...chooser} />}
    </View>
  );
}
