import type { PriceChange } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { stateOf } from '@/lib/shop/priceDraft';
import { describeOffer, priceName } from '@/lib/shop/priceWords';
import { ChangePill } from './ChangePill';

const ROWS_A_STEP = 50;

function ChangeRow({ change, currency }: { change: PriceChange; currency: string }) {
  const { t } = useTranslation();
  const { from, to } = change;
  const [price, state] = [to ?? from, stateOf(change)];
  if (!price || !state) return null;
  const offer = describeOffer(price, currency);
  const before = from && to && describeOffer(from, currency);
  return (
    <View accessible className="px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="shrink">
          {priceName(price)}
        </Text>
        <ChangePill state={state} />
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        <Text variant="meta" color="ink">
          {offer}
        </Text>
        {before ? (
          <Text variant="meta">
            {t('priceEditor.file.was', { before: before === offer ? from.model : before })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function ChangeList({ changes, currency }: { changes: PriceChange[]; currency: string }) {
  const { t } = useTranslation();
  const [most, setMost] = useState(ROWS_A_STEP);
  return (
    <View tabIndex={0}>
      <Menu>
        {changes.slice(0, most).map((change, index) => (
          <ChangeRow key={index} change={change} currency={currency} />
        ))}
        {changes.length > most && (
          <Button
            look="plain"
            label={t('priceEditor.file.more')}
            onPress={() => setMost(most + ROWS_A_STEP)}
          />
        )}
      </Menu>
    </View>
  );
}
