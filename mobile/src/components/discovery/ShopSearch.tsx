import { LIMITS, type Need, type Place, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { FilterToggle } from '@/components/ui/FilterToggle';
import { SearchField } from '@/components/ui/SearchField';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { useSuggestions } from '@/hooks/discovery/useSuggestions';
import { countNamed, meansNeed, meansShop } from '@/lib/discovery/bestMatch';
import { describeNeed } from '@/lib/discovery/need';
import { KeyboardAwareScrollView } from '@/platform/keyboard';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { ServiceSheet } from './NeedSheets';
import { SuggestionList } from './SuggestionList';

/** The search field and filters above the results, which give way to suggestions while typing. */
export function ShopSearch({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { choosePlace } = useOrigin();
  const { filters, active, change } = useShopFilters();
  const [text, setText] = useState('');
  const [asksService, setAsksService] = useState(false);
  const suggestions = useSuggestions(text);

  // With nothing typed the field shows the need, so emptying it lets the need go.
  const shownNeed = text === '' && filters.model ? describeNeed(filters) : undefined;
  function type(typed: string) {
    setText(typed);
    if (typed === '' && filters.model)
      change({ kind: undefined, service: undefined, model: undefined });
  }
  function finish() {
    Keyboard.dismiss();
    setText('');
  }
  function chooseNeed({ kind = filters.kind, model, service }: Need) {
    finish();
    change({ kind, model, service });
    setAsksService(!service);
  }
  function goToPlace(place: Place) {
    finish();
    choosePlace(place);
  }
  function openShop(shop: Shop) {
    finish();
    navigation.navigate('ShopDetail', { shopId: shop.id });
  }
  function narrowToName() {
    finish();
    change({ name: text.trim() });
  }
  async function takeBestMatch() {
    const found = await suggestions.askNow();
    if (!found) return;
    const [shop] = found.shops;
    const [place] = found.places;
    const [need] = found.needs ?? [];
    if (meansNeed(text, found)) {
      if (need?.clearlyBest) chooseNeed(need);
    } else if (shop && meansShop(text, found)) {
      if (countNamed(text, found) > 1) narrowToName();
      else openShop(shop);
    } else if (place?.clearlyBest) goToPlace(place);
  }

  return (
    <>
      <Column className="flex-row gap-2.5 pb-1.5 pt-3.5">
        <View className="flex-1">
          <SearchField
            label={t('shops.search.label')}
            value={shownNeed ?? text}
            selectTextOnFocus={shownNeed !== undefined}
            maxLength={LIMITS.searchChars}
            onChangeText={type}
            onSubmitEditing={() => void takeBestMatch()}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && setText('')}
          />
        </View>
        <FilterToggle
          of="shops"
          count={active.length}
          renderSheet={(close) => <FilterSheet onClose={close} />}
        />
      </Column>
      {text.trim() === '' ? (
        <>
          <Column className="pb-1">
            <FilterChips underSearch />
          </Column>
          {children}
        </>
      ) : (
        <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
          <Column className="gap-3 pt-2" style={{ paddingBottom: bottom + 16 }}>
            <SuggestionList
              text={text}
              source={suggestions}
              onNeed={chooseNeed}
              onPlace={goToPlace}
              onShop={openShop}
              onName={narrowToName}
            />
          </Column>
        </KeyboardAwareScrollView>
      )}
      {asksService && <ServiceSheet onClose={() => setAsksService(false)} />}
    </>
  );
}
