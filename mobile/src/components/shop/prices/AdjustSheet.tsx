import { tidyNumber, type PriceList } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { Unit } from '@/components/ui/Unit';

const FACTORS = {
  convert: (rate: number) => rate,
  raise: (percent: number) => 1 + percent / 100,
  lower: (percent: number) => 1 - percent / 100,
};
type Way = keyof typeof FACTORS;

interface Props {
  list: PriceList;
  count: number;
  onAdjust: (factor: number) => void;
  onClose: () => void;
}

/** Changes many prices at once: by a percentage or, after a change of currency, by its rate. */
export function AdjustSheet({ list: { currency, toReview }, count, onAdjust, onClose }: Props) {
  const { t } = useTranslation();
  const ways: Way[] = toReview ? ['convert', 'raise', 'lower'] : ['raise', 'lower'];
  const [way, setWay] = useState<Way>(toReview ? 'convert' : 'raise');
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const figure = tidyNumber(typed).replace(',', '.').replace(/\s*%$/, '');
  const factor = /^\d{0,6}\.?\d{1,8}$/.test(figure) ? FACTORS[way](Number(figure)) : 0;
  const subject = way === 'convert' ? 'rate' : 'percent';
  const apply = () => {
    setTried(true);
    if (factor <= 0) return;
    onAdjust(factor);
    onClose();
  };

  return (
    <ConfirmSheet
      title={t('priceEditor.adjust.title', { count })}
      subtitle={t('priceEditor.adjust.help')}
      confirmLabel={t('priceEditor.adjust.apply')}
      onConfirm={apply}
      onClose={onClose}
    >
      <ChipWrap>
        {ways.map((value) => (
          <Chip
            key={value}
            label={t(`priceEditor.adjust.${value}`)}
            selected={value === way}
            onPress={() => setWay(value)}
          />
        ))}
      </ChipWrap>
      <Field
        label={t(`priceEditor.adjust.${subject}`, { currency, former: toReview?.formerCurrency })}
        inputMode="decimal"
        trailing={<Unit name={subject === 'rate' ? currency : '%'} />}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={apply}
        problem={tried && factor <= 0 ? t(`priceEditor.adjust.${subject}Problem`) : undefined}
      />
    </ConfirmSheet>
  );
}
