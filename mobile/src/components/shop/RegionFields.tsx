import { LoadState } from '@/components/layout/LoadState';
import type { PlacementEditor } from '@/hooks/shop/usePlacement';
import { ZoneAndCurrency } from './ZoneAndCurrency';

/** Nothing until the shop has a place on the map. */
export function RegionFields({ placement }: { placement: PlacementEditor }) {
  const { data, chooseTimezone, chooseCurrency } = placement;
  if (!data) return <LoadState cards={2} source={placement} />;
  if (data.timezone === null) return null;
  return (
    <ZoneAndCurrency
      timezone={data.timezone}
      timezones={data.timezones}
      currency={data.currency}
      currencies={data.currencies}
      onTimezone={chooseTimezone}
      onCurrency={chooseCurrency}
    />
  );
}
