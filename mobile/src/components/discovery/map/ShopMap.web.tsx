import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useIsPartOutdated } from '@/hooks/useIsPartOutdated';
import { usePart } from '@/hooks/usePart';
import type { ShopMapProps } from '@/lib/discovery/mapProps';
import { lazyPart } from '@/lib/lazyPart';
import { getUpdate } from '@/platform/appUpdate';
import { loadMapStyles } from '@/platform/laterFiles';
import { MapButton } from '../MapButton';
import { MapGround } from './MapGround';

const mapPart = lazyPart(async () => {
  const [{ BrowserMap }] = await Promise.all([import('./browser/BrowserMap'), loadMapStyles()]);
  return BrowserMap;
});

/** Brief, since a map may be only 200 high. */
function MapFailure() {
  const { t } = useTranslation();
  const outdated = useIsPartOutdated(mapPart);
  return (
    <View role="alert" className="absolute inset-0 items-center justify-center gap-2.5 px-14">
      <Text variant="strong" growth="slight" className="text-center">
        {t('mapView.failed')}
      </Text>
      <MapButton
        worded
        icon="refresh"
        label={t(outdated ? 'appUpdate.from.reload' : 'common.tryAgain')}
        onPress={() => void (outdated ? getUpdate() : mapPart.load())}
      />
    </View>
  );
}

export function ShopMap(props: ShopMapProps) {
  const { code: BrowserMap, failed } = usePart(mapPart);
  return (
    <>
      <MapGround label={props.label}>
        {(size) => BrowserMap && <BrowserMap {...props} size={size} />}
      </MapGround>
      {failed && <MapFailure />}
    </>
  );
}
