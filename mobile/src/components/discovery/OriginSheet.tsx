import { LIMITS, type Place } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import { useSuggestions } from '@/hooks/discovery/useSuggestions';
import { MyLocationRow } from './MyLocationRow';
import { PlaceRows } from './PlaceRows';
import { SuggestionList } from './SuggestionList';
import { TownChips } from './TownChips';

export function OriginSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { origin, recentPlaces, choosePlace } = useOrigin();
  const [text, setText] = useState('');
  const suggestions = useSuggestions(text);

  function choose(place: Place) {
    choosePlace(place);
    onClose();
  }
  async function takeBestMatch() {
    const place = (await suggestions.askNow())?.places[0];
    if (place?.clearlyBest) choose(place);
  }

  return (
    <Sheet title={t('shops.origin.title')} onClose={onClose}>
      <SearchField
        label={t('shops.search.placeLabel')}
        value={text}
        maxLength={LIMITS.searchChars}
        onChangeText={setText}
        onSubmitEditing={() => void takeBestMatch()}
      />
      {/* Tall enough that the field does not jump with each letter. */}
      <View className="min-h-[320px] gap-3">
        {text.trim() === '' ? (
          <>
            <MyLocationRow onChosen={onClose} />
            <TownChips near={origin} onChoose={choose} />
            <PlaceRows
              title={t('shops.origin.recent')}
              icon="time-outline"
              places={recentPlaces}
              onChoose={choose}
            />
          </>
        ) : (
          <SuggestionList text={text} source={suggestions} onPlace={choose} />
        )}
      </View>
    </Sheet>
  );
}
