import {
  priceFor,
  SERVICES,
  type DeviceKind,
  type Price,
  type PriceQuestion,
  type Shop,
} from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useShownPrices } from '@/hooks/shop/usePrices';
import { describeFailure } from '@/lib/problems';
import { describeAddedTax } from '@/lib/shop/priceWords';
import { PriceLine } from './PriceLine';

const LINES = 4;

type Sought = Partial<PriceQuestion>;

/** A price for each service: what was searched for first, and for that model where one was named. */
function leadingPrices(prices: Price[], kind: DeviceKind, { model, service }: Sought): Price[] {
  const services = [...new Set([...(service ? [service] : []), ...SERVICES])];
  const found = services.flatMap((each) => priceFor(prices, { kind, model, service: each }) ?? []);
  return model && found.length === 0 ? leadingPrices(prices, kind, {}) : found.slice(0, LINES);
}

interface Props {
  shop: Shop;
  sought?: Sought;
  onBook?: (price: Price) => void;
}

export function ShopPrices({ shop, sought = {}, onBook }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useShownPrices(shop);
  const [chosen, choose] = useState(sought.kind);
  const title = t('prices.title');
  if (!source.data) {
    return (
      <Section title={title}>
        {source.error ? (
          <Notice tone="grey" {...describeFailure(source.error)} title={t('prices.unloaded')}>
            <Button
              look="secondary"
              label={t('prices.reload')}
              icon="refresh"
              onPress={source.refresh}
            />
          </Notice>
        ) : (
          <Skeleton cards={1} />
        )}
      </Section>
    );
  }

  const { items, currency } = source.data;
  const kinds = shop.deviceKinds.filter((each) => items.some((price) => price.kind === each));
  const kind = kinds.find((each) => each === chosen) ?? kinds[0];
  if (!kind) {
    return (
      <Menu title={title}>
        <MenuRow icon="pricetags-outline" title={t('prices.ask')} subtitle={t('prices.askHelp')} />
      </Menu>
    );
  }

  const count = items.filter((price) => price.kind === kind).length;
  const lines = leadingPrices(items, kind, (sought.kind ?? kind) === kind ? sought : {});
  return (
    <Section title={title} aside={describeAddedTax(shop)}>
      <ChipRow>
        {kinds.map((each) => (
          <Chip
            key={each}
            label={t(`kinds.many.${each}`)}
            selected={each === kind}
            onPress={() => choose(each)}
          />
        ))}
      </ChipRow>
      <Menu>
        {lines.map((price) => (
          <PriceLine key={price.service} price={price} currency={currency} onBook={onBook} />
        ))}
        {count > lines.length && (
          <Button
            look="plain"
            label={t('prices.all', { count })}
            onPress={() => navigation.navigate('ShopPrices', { shopId: shop.id, kind })}
          />
        )}
      </Menu>
    </Section>
  );
}
