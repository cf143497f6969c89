import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShopMap } from '@/components/discovery/map/ShopMap';
import { useResultsMap } from '@/hooks/discovery/useResultsMap';
import { MapButton } from './MapButton';
import { SpotChooser } from './SpotChooser';

/** The shared search as a map, which fills its parent. */
export function ResultsMap() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map, chooser } = useResultsMap();
  return (
    <View className="absolute inset-0 bg-well">
      {map && <ShopMap {...map} label={t('explore.label')} />}
      <View className="absolute bottom-2.5 right-2.5">
        <MapButton
          icon="expand-outline"
          label={t('explore.expand')}
          onPress={() => navigation.navigate('ShopsMap')}
        />
      </View>
      {chooser && <SpotChooser {...chooser} />}
    </View>
  );
}
