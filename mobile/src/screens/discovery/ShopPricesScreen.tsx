import type { DeviceKind, Price, Shop } from '@mendlane/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { PriceLine } from '@/components/discovery/prices/PriceLine';
import { PriceTable } from '@/components/discovery/prices/PriceTable';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { useBookFor } from '@/hooks/booking/useBookFor';
import { useShownPrices } from '@/hooks/shop/usePrices';
import { useShop } from '@/hooks/useShops';
import { filterPriceRows, toPriceRows, type PriceFilter } from '@/lib/shop/priceRows';
import { describeAddedTax } from '@/lib/shop/priceWords';
import type { ScreenProps } from '@/navigation/routes';

interface Props {
  shop: Shop;
  kind: DeviceKind | null;
  onBook?: (price: Price) => void;
}

function AllPrices({ shop, kind, onBook }: Props) {
  const { t } = useTranslation();
  const source = useShownPrices(shop);
  const list = source.data;
  const [filter, setFilter] = useState<PriceFilter>({ kind, search: '' });
  const rows = useMemo(() => toPriceRows(list?.items ?? []), [list]);
  if (!list) return <LoadingScreen title={t('prices.title')} source={source} hero={false} />;

  const tax = describeAddedTax(shop);
  return (
    <ScreenFrame title={t('prices.title')}>
      <PriceTable
        source={source}
        all={rows}
        shown={filterPriceRows(rows, filter)}
        filter={filter}
        onFilter={setFilter}
        renderRow={({ price }) => (
          <PriceLine price={price} currency={list.currency} onBook={onBook} />
        )}
        header={
          rows.length > 0 && (
            <>
              <Text variant="heading">{shop.name}</Text>
              <Text variant="meta">{t('prices.help')}</Text>
              {tax !== undefined && <IconLine icon="receipt-outline" text={tax} />}
            </>
          )
        }
        empty={
          <EmptyState icon="pricetags-outline" title={t('prices.ask')} text={t('prices.askHelp')} />
        }
      />
    </ScreenFrame>
  );
}

export function ShopPricesScreen({ route }: ScreenProps<'ShopPrices'>) {
  const { t } = useTranslation();
  const { shopId, kind } = route.params;
  const source = useShop(shopId);
  const book = useBookFor(shopId);
  const isStaff = useSession().user?.role === 'staff';
  const shop = source.data;
  if (!shop) return <LoadingScreen title={t('prices.title')} source={source} hero={false} />;
  return (
    <AllPrices
      shop={shop}
      kind={shop.deviceKinds.find((repaired) => repaired === kind) ?? null}
      onBook={isStaff ? undefined : book}
    />
  );
}
