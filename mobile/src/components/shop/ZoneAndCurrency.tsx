import { currencies as currencyTable } from 'countries-list/currencies';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Select } from '@/components/ui/Select';
import { useNow } from '@/hooks/useNow';
import { formatInstant } from '@/lib/dates';
import { zoneName } from '@/lib/shop/placement';

const CURRENCY_NAMES = new Map(
  Object.entries(currencyTable).map(([code, { name }]) => [code, name]),
);

interface Props {
  timezone: string;
  timezones: string[];
  currency: string;
  currencies: string[];
  onTimezone: (timezone: string) => void;
  onCurrency: (currency: string) => void;
}

export function ZoneAndCurrency(props: Props) {
  const { timezone, timezones, currency, currencies, onTimezone, onCurrency } = props;
  const { t } = useTranslation();
  const time = formatInstant(useNow(), 'time', timezone);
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
          onChange={onTimezone}
          options={[...new Set([...timezones, timezone])].map((value) => ({
            value,
            label: zoneName(value),
          }))}
        />
      </FieldFrame>
      <FieldFrame label={t('shopForm.address.currency')} aside={t('shopForm.address.forEstimates')}>
        <Select
          searchable
          icon="cash-outline"
          title={t('shopForm.address.currency')}
          value={currency}
          onChange={onCurrency}
          options={[...new Set([...currencies, currency])].map((value) => ({
            value,
            label: [value, CURRENCY_NAMES.get(value)].filter(Boolean).join(' · '),
          }))}
        />
      </FieldFrame>
    </>
  );
}
