import { View } from 'react-native';
import { ResultsMap } from '@/components/discovery/ResultsMap';
import { ShopList } from '@/components/discovery/ShopList';
import { ShopSearch } from '@/components/discovery/ShopSearch';
import { ListPane } from '@/components/layout/ListPane';
import { useFreshResults } from '@/hooks/discovery/useFreshResults';
import { useListPane } from '@/hooks/usePane';
import { canShowMap } from '@/platform/canShowMap';
import { usePaneWidths } from '@/theme/useWideScreen';

export function ShopsScreen() {
  useFreshResults();
  const pane = useListPane();
  const { list, fitsThree } = usePaneWidths();
  // An open shop lies between list and map or, where three don't fit, over the map.
  const map = (
    <View
      className="flex-1 p-3.5"
      style={pane?.open && (fitsThree ? { marginStart: list } : { display: 'none' })}
    >
      <ResultsMap className="flex-1" />
    </View>
  );
  return (
    <ListPane of="shops" beside={canShowMap ? map : undefined}>
      <ShopSearch>
        <ShopList withMap={canShowMap && !pane} />
      </ShopSearch>
    </ListPane>
  );
}
