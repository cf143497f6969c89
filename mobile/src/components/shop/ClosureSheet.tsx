import { zodResolver } from '@hookform/resolvers/zod';
import { typedClosureSchema, type Closure } from '@mendlane/domain';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormDraft } from '@/hooks/useFormDraft';

interface Props {
  today: string;
  /** The one being changed, if it is not new. */
  closure?: Closure;
  onDone: (closure: Closure) => void;
  onClose: () => void;
}

export function ClosureSheet({ today, closure, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(
      typedClosureSchema.refine(({ to }) => to >= today, {
        path: ['to'],
        error: t('shopForm.closures.past'),
      }),
    ),
    defaultValues: closure ?? { from: today, to: today, reason: '' },
  });
  const { control, handleSubmit, formState } = form;
  const draft = useFormDraft(`closure.${closure ? `${closure.from}/${closure.to}` : 'new'}`, form);
  const first = useController({ control, name: 'from' });
  const last = useController({ control, name: 'to' });

  const changeFirstDay = (date: string) => {
    const isOneDay = last.field.value === first.field.value;
    if (isOneDay || last.field.value < date) last.field.onChange(date);
    first.field.onChange(date);
  };

  return (
    <Sheet
      holdsInput={formState.isDirty}
      title={t(closure ? 'shopForm.closures.change' : 'shopForm.closures.add')}
      onClose={draft.closing(onClose)}
      actions={
        <Button
          label={t('shopForm.closures.done')}
          icon="checkmark"
          onPress={handleSubmit((values) => {
            draft.drop();
            onDone(values);
          })}
        />
      }
    >
      <DateField
        label={t('shopForm.closures.from')}
        value={first.field.value}
        earliest={today}
        problem={first.fieldState.error?.message}
        onChange={changeFirstDay}
      />
      <DateField
        label={t('shopForm.closures.to')}
        value={last.field.value}
        earliest={first.field.value}
        problem={last.fieldState.error?.message}
        onChange={last.field.onChange}
      />
      <FormField
        control={control}
        name="reason"
        label={t('shopForm.closures.reason')}
        optional
        placeholder={t('shopForm.closures.reasonExample')}
      />
    </Sheet>
  );
}
