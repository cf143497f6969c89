import { LIMITS, SHOP_SORTS, type ShopSort } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SheetSeries } from '@/components/ui/Overlay';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { ServiceSheet } from './NeedSheets';
import { OriginSheet } from './OriginSheet';

interface MenuLinkProps {
  label: string;
  lead?: string;
  trail?: string;
  value: string;
  onPress: () => void;
}

function MenuLink({ label, lead, value, trail, onPress }: MenuLinkProps) {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className={`min-h-[44px] flex-row items-center gap-1 ${lead === undefined ? 'shrink-0' : 'shrink'}`}
    >
      <Text variant="meta" aria-live="polite" className="shrink">
        {lead}
        <Text variant="meta" weight="bold" color="link">
          {value}
        </Text>
        {trail}
      </Text>
      <Icon name="chevron-down" size={14} color="link" />
    </Tappable>
  );
}

/** Cheapest compares one service's prices, so with none chosen it goes on to ask for one. */
function SortSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { filters, sort, change } = useShopFilters();
  const [asksService, setAsksService] = useState(false);
  function choose(value: ShopSort) {
    change({ sort: value });
    if (value === 'cheapest' && !filters.service) setAsksService(true);
    else onClose();
  }
  return (
    <SheetSeries>
      {asksService ? (
        <ServiceSheet onClose={onClose} />
      ) : (
        <OptionSheet
          staysOpen
          title={t('shops.sort.title')}
          options={SHOP_SORTS.map((value) => ({ value, label: t(`shops.sort.long.${value}`) }))}
          value={sort}
          onChange={choose}
          onClose={onClose}
        />
      )}
    </SheetSeries>
  );
}

/** "10 shops near Berlin", with the controls for the origin and the order. */
export function ResultsBar({ nearby }: { nearby: number | undefined }) {
  const { t } = useTranslation();
  const { origin, sort } = useShopFilters();
  const [sheet, setSheet] = useState<'origin' | 'sort'>();
  const close = () => setSheet(undefined);

  function describeCount() {
    if (!origin) return t('shops.count.byName');
    if (nearby === undefined)
      return t(`shops.count.${origin.kind}.someNear`, { place: origin.name });
    const form = nearby < LIMITS.nearbyCount ? 'near' : 'manyNear';
    return t(`shops.count.${origin.kind}.${form}`, { place: origin.name, count: nearby });
  }
  const parts = describeCount().split(/<\/?place>/);
  const summary = parts.join('');
  const [lead, place = '', trail] = parts;

  return (
    <View className="-my-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
      <MenuLink
        label={origin ? t('shops.origin.change', { summary }) : summary}
        lead={lead}
        value={place}
        trail={trail}
        onPress={() => setSheet('origin')}
      />
      {sort && (
        <MenuLink
          label={t('shops.sort.change', { sort: t(`shops.sort.long.${sort}`) })}
          value={t(`shops.sort.short.${sort}`)}
          onPress={() => setSheet('sort')}
        />
      )}
      {sheet === 'origin' && <OriginSheet onClose={close} />}
      {sheet === 'sort' && <SortSheet onClose={close} />}
    </View>
  );
}
