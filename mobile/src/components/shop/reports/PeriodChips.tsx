import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { nameChoice, USUAL_PERIODS } from '@/lib/shop/periods';
import { PeriodSheet, type PeriodProps } from './PeriodSheet';

export function PeriodChips(props: PeriodProps) {
  const { choice, today, onChoose } = props;
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const openSheet = () => setChoosing(true);
  return (
    <>
      <ChipWrap className="-my-1">
        {USUAL_PERIODS.map((usual) => (
          <Chip
            key={usual}
            label={nameChoice(usual, today)}
            selected={usual === choice}
            onPress={() => onChoose(usual)}
          />
        ))}
        <IconButton icon="calendar-outline" label={t('reports.other.title')} onPress={openSheet} />
        {USUAL_PERIODS.every((usual) => usual !== choice) && (
          <Chip
            selected
            label={nameChoice(choice, today)}
            trailingIcon="chevron-down"
            onPress={openSheet}
          />
        )}
      </ChipWrap>
      {choosing && <PeriodSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}
