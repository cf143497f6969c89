import { zodResolver } from '@hookform/resolvers/zod';
import { periodSchema } from '@mendlane/domain';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { nameChoice, OTHER_PERIODS, periodOf, type PeriodChoice } from '@/lib/shop/periods';

export interface PeriodProps {
  choice: PeriodChoice;
  /** By the shop's calendar. */
  today: string;
  onChoose: (choice: PeriodChoice) => void;
}

export function PeriodSheet({ onClose, ...props }: PeriodProps & { onClose: () => void }) {
  const { choice, today, onChoose } = props;
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(periodSchema),
    defaultValues: periodOf(choice, today),
  });
  const choose = (chosen: PeriodChoice) => {
    onChoose(chosen);
    onClose();
  };

  return (
    <Sheet
      title={t('reports.other.title')}
      onClose={onClose}
      actions={
        <Button
          label={t('reports.other.show')}
          icon="arrow-forward"
          onPress={handleSubmit(choose)}
        />
      }
    >
      <ChipWrap>
        {OTHER_PERIODS.map((other) => (
          <Chip
            key={other}
            label={nameChoice(other, today)}
            selected={other === choice}
            onPress={() => choose(other)}
          />
        ))}
      </ChipWrap>
      {(['from', 'to'] as const).map((end) => (
        <Controller
          key={end}
          control={control}
          name={end}
          rules={{ deps: 'to' }}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`reports.other.${end}`)}
              value={field.value}
              problem={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
