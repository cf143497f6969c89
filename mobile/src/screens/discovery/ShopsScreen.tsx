import { View } from 'react-native';
import { ResultsMap } from '@/components/discovery/ResultsMap';
import { ShopList } from '@/components/discovery/ShopList';
import { ShopSearch } from '@/components/discovery/ShopSearch';
import { useFreshResults } from '@/hooks/discovery/useFreshResults';
import { canShowMap } from '@/platform/canShowMap';
import { useWideScreen } from '@/theme/useWideScreen';

export function ShopsScreen() {
  useFreshResults();
  const sideBySide = useWideScreen() && canShowMap;
  return (
    <View className="flex-1 flex-row bg-page">
      <View className={sideBySide ? 'w-[460px]' : 'flex-1'}>
        <ShopSearch>
          <ShopList withMap={canShowMap && !sideBySide} />
        </ShopSearch>
      </View>
      {sideBySide && <ResultsMap className="mb-4 mr-4 mt-3.5 flex-1" />}
    </View>
  );
}
