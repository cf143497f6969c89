import { currencies as currencyTable } from 'countries-list/currencies';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/layout/LoadState';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Select } from '@/components/ui/Select';
import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import { useNow } from '@/hooks/useNow';
import { formatInstant } from '@/lib/dates';
import { translatedName } from '@/lib/language';
import { zoneName } from '@/lib/shopTime';

const CURRENCY_NAMES = new Map(
  Object.entries(currencyTable).map(([code, { name }]) => [code, name]),
);

/** Nothing until the shop has a place on the map. */
export function RegionFields({ placement }: { placement: PlacementEditor }) {
  const { t } = useTranslation();
  const now = useNow();
  if (!placement.data) return <LoadState cards={2} source={placement} />;
  const { timezone, timezones, currency, currencies } = placement.data;
  if (timezone === null) return null;
  const time = formatInstant(now, 'time', timezone);
  return (
    <>
      <FieldFrame
        label={t('shopForm.address.timezone')}
        aside={t('shopForm.address.timeThere', { time })}
      >
        <Select
          searchable={timezones.length > 1}
          icon="time-outline"
          title={t('shopForm.address.timezone')}
          value={timezone}
          onChange={placement.chooseTimezone}
          options={[...new Set([...timezones, timezone])].map((value) => ({
            value,
            label: zoneName(value),
          }))}
        />
      </FieldFrame>
      <FieldFrame label={t('shopForm.address.currency')} aside={t('shopForm.address.currencyUse')}>
        <Select
          searchable
          icon="cash-outline"
          title={t('shopForm.address.currency')}
          value={currency}
          onChange={placement.chooseCurrency}
          options={[...new Set([...currencies, currency])].map((value) => ({
            value,
            label: [value, translatedName('currencies', value) ?? CURRENCY_NAMES.get(value)]
              .filter(Boolean)
              .join(' · '),
          }))}
        />
      </FieldFrame>
    </>
  );
}
