import { Trans } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/lib/money';

/** "from $119" */
export function FromPrice({ minor, currency }: { minor: number; currency: string }) {
  return (
    <Text variant="meta" className="shrink">
      <Trans
        i18nKey="prices.from"
        values={{ price: formatPrice(minor, currency) }}
        components={{ amount: <Text variant="rowTitle" /> }}
      />
    </Text>
  );
}
