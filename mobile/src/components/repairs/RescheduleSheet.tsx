import { zodResolver } from '@hookform/resolvers/zod';
import { canReschedule, rescheduleSchema, type Repair, type Role } from '@mendlane/domain';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ReplyField } from '@/components/bench/replies/ReplyField';
import { RepairSheet } from '@/components/bench/RepairSheet';
import { SlotPicker } from '@/components/booking/SlotPicker';
import { LoadState } from '@/components/layout/LoadState';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { usePlanChange } from '@/hooks/repairs/usePlanChange';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useRepairShop } from '@/hooks/repairs/useRepairShop';
import { useTaskDraft } from '@/hooks/repairs/useTaskDrafts';
import { useNow } from '@/hooks/useNow';
import { countArrivals } from '@/lib/bench/benchFilters';
import { formatDropOff } from '@/lib/shopTime';

interface Props {
  repair: Repair;
  side: Role;
  onClose: () => void;
}

export function RescheduleSheet({ repair, side, onClose }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const shop = useRepairShop(repair);
  const others = (useRepairs().data ?? []).filter(({ id }) => id !== repair.id);
  const unchanged = t('plans.reschedule.choose');
  const current = new Date(repair.confirmedSlot ?? 0);
  const form = useForm({
    resolver: zodResolver(
      rescheduleSchema.extend({
        confirmedSlot: z
          .string(unchanged)
          .refine((slot) => Date.parse(slot) !== current.getTime(), unchanged),
      }),
    ),
    defaultValues: { confirmedSlot: current.toISOString(), note: '' },
  });
  const { control, handleSubmit, getValues } = form;
  const { field, fieldState, formState } = useController({ control, name: 'confirmedSlot' });
  const readTyped = () => [getValues('note')];
  const close = useTaskDraft(repair.id, 'reschedule', form, readTyped).closing(onClose);
  const change = usePlanChange(repair.id, 'reschedule', t('plans.reschedule.done'), close);

  return (
    <RepairSheet
      repair={repair}
      possible={canReschedule(repair.status)}
      readTyped={readTyped}
      title={t('plans.reschedule.title')}
      subtitle={t('plans.reschedule.current', { slot: formatDropOff(repair) })}
      confirmLabel={t('plans.reschedule.action')}
      holdsInput={formState.isDirty}
      request={change}
      // A refusal may mean that the hours have changed.
      onConfirm={handleSubmit((values) => change.send(values).then(() => void shop.refresh()))}
      onClose={close}
    >
      <FieldProblem problem={fieldState.error?.message} />
      {shop.data ? (
        <SlotPicker
          label={t('plans.reschedule.slot')}
          schedule={shop.data}
          now={now}
          arrivals={side === 'staff' ? countArrivals(others) : undefined}
          value={field.value}
          onChange={field.onChange}
        />
      ) : (
        <LoadState source={shop} cards={1} />
      )}
      <ReplyField control={control} name="note" label={t(`plans.note.${side}`)} optional />
    </RepairSheet>
  );
}
