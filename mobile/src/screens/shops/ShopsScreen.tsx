import { View } from 'react-native';
import { canShowMap } from '@/components/map/canShowMap';
import { useWideScreen } from '@/hooks/useWideScreen';
import { MapPanel } from './MapPanel';
import { ShopList } from './ShopList';
import { ShopSearch } from './ShopSearch';

export function ShopsScreen() {
  const sideBySide = useWideScreen() && canShowMap;
  return (
    <View className="flex-1 flex-row bg-page">
      <View className={sideBySide ? 'w-[460px]' : 'flex-1'}>
        <ShopSearch>
          <ShopList withMap={canShowMap && !sideBySide} />
        </ShopSearch>
      </View>
      {sideBySide && <MapPanel className="mb-4 mr-4 mt-3.5 flex-1" />}
    </View>
  );
}
