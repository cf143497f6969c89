import type { Need, Place, Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/layout/LoadState';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTapShield } from '@/components/ui/TapShield';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { useOrigin } from '@/hooks/discovery/useOrigin';
import type { SuggestionSource } from '@/hooks/discovery/useSuggestions';
import { useIsOffline } from '@/hooks/useConnection';
import { countNamed, meansNeed, meansShop } from '@/lib/discovery/bestMatch';
import { formatShopDistance } from '@/lib/discovery/distance';
import { NamedShopsRow } from './NamedShopsRow';
import { NeedRows } from './NeedRows';
import { PlaceRows } from './PlaceRows';

/** Any more would push the shops under the keyboard. */
const PLACES_ABOVE_SHOPS = 3;

interface Props {
  text: string;
  source: SuggestionSource;
  onPlace: (place: Place) => void;
  /** Without these three, only places are offered. */
  onNeed?: (need: Need) => void;
  onShop?: (shop: Shop) => void;
  onName?: () => void;
}

/** Enter takes the first row, or asks, where that is a need or place which is not clearly the best. */
export function SuggestionList({ text, source, onPlace, onNeed, onShop, onName }: Props) {
  const { t } = useTranslation();
  useTapShield();
  const { origin } = useOrigin();
  const offline = useIsOffline();
  const nameRow = onName && <NamedShopsRow text={text} onPress={onName} />;
  if (!source.data) {
    // Saved shops can be narrowed without the server.
    return (
      <>
        {nameRow && (offline || source.error) && <Menu>{nameRow}</Menu>}
        <LoadState source={source} cards={1} />
      </>
    );
  }

  const { needs = [], shops, places } = source.data;
  const needRows = onNeed && needs.length > 0 && <NeedRows needs={needs} onChoose={onNeed} />;
  const needsFirst = Boolean(needRows) && meansNeed(text, source.data);
  // "S23" also reads as a postcode.
  const postcodeUnknown = source.data.postcodeUnknown && !needsFirst;
  const shopsFirst = meansShop(text, source.data);
  const choices = needsFirst ? needs : places;
  const mustChoose = source.submitted && choices.length > 0 && !choices[0]?.clearlyBest;
  const named = countNamed(text, source.data);
  const shopRows = onShop && shops.length > 0 && (
    <Menu title={t('shops.search.shops')}>
      {named > 1 && nameRow}
      {shops.map((shop) => (
        <MenuRow
          key={shop.id}
          icon="storefront-outline"
          title={shop.name}
          subtitle={
            origin ? `${formatShopDistance(origin, shop)} · ${shop.addressText}` : shop.addressText
          }
          onPress={() => onShop(shop)}
        />
      ))}
      {named === 1 && nameRow}
    </Menu>
  );

  if (!needRows && !shopRows && places.length === 0 && !postcodeUnknown) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('shops.search.nothing', { text: text.trim() })}
        text={t('shops.search.nothingHint')}
      />
    );
  }
  return (
    <>
      {postcodeUnknown && (
        <Notice
          role="status"
          tone="amber"
          icon="information-circle-outline"
          title={t(
            places.length > 0 ? 'shops.search.unknownAtHome' : 'shops.search.unknownPostcode',
          )}
          text={t('shops.search.unknownPostcodeHint')}
        />
      )}
      {mustChoose && !postcodeUnknown && (
        <Notice
          role="status"
          icon="help-circle-outline"
          title={t(needsFirst ? 'shops.search.whichRepair' : 'shops.search.whichPlace', {
            count: choices.length,
          })}
        />
      )}
      {needsFirst && needRows}
      {shopsFirst && shopRows}
      <PlaceRows
        title={t('shops.search.places')}
        icon="location-outline"
        places={shopRows && !shopsFirst ? places.slice(0, PLACES_ABOVE_SHOPS) : places}
        onChoose={onPlace}
      />
      {!shopsFirst && shopRows}
      {!needsFirst && needRows}
    </>
  );
}
