import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShopMap } from '@/components/discovery/map/ShopMap';
import { useResultsMap } from '@/hooks/discovery/useResultsMap';
import { useOpenId } from '@/hooks/usePane';
import { ClusterSheet } from './ClusterSheet';
import { MapButton } from './MapButton';

function MappedShops() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openId = useOpenId();
  const { map, chooser } = useResultsMap({
    openId,
    onSelect: ({ id }) => openId && navigation.navigate('ShopDetail', { shopId: id }),
  });
  return (
    <>
      {map && <ShopMap {...map} label={t('explore.label')} />}
      {chooser && <ClusterSheet {...chooser} />}
    </>
  );
}

interface Props {
  /** While the list that it heads has no answer. */
  waits?: boolean;
  className: string;
}

/** The shared search as a map, drawn just after the first cards have been shown. */
export function ResultsMap({ waits = false, className }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [wasAnswered, setWasAnswered] = useState(!waits);
  if (!waits && !wasAnswered) setWasAnswered(true);
  const isDue = useDeferredValue(wasAnswered, false);
  return (
    <View className={`overflow-hidden rounded-hero border border-hairline bg-well ${className}`}>
      {isDue && <MappedShops />}
      <View className="absolute bottom-2.5 right-2.5">
        <MapButton
          icon="expand-outline"
          label={t('explore.expand')}
          onPress={() => navigation.navigate('ShopsMap')}
        />
      </View>
    </View>
  );
}
