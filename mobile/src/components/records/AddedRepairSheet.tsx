import { zodResolver } from '@hookform/resolvers/zod';
import {
  addedRepairDetailsSchema,
  addedRepairSchema,
  dateInZone,
  EARLIEST_REPAIR_DATE,
  type AddedRepair,
  type AddedRepairDetails,
  type Device,
} from '@mendlane/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConflictSheet } from '@/components/layout/ConflictSheet';
import { ResumedNotice } from '@/components/layout/ResumedNotice';
import { PhotoTray } from '@/components/repairs/photos/PhotoTray';
import { ServiceChoices } from '@/components/repairs/ServiceChoices';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useSaveAddedRepair } from '@/hooks/records/useAddedRepairs';
import { useDiscardPhotos } from '@/hooks/repairs/usePhoto';
import { useDraftBase, useDraftId, useFormDraft } from '@/hooks/useFormDraft';
import { useHasEdits } from '@/hooks/useHasEdits';
import { useNow } from '@/hooks/useNow';
import { failureBeyondFields, showFieldProblems } from '@/lib/formProblems';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { region } from '@/platform/region';

const baseSchema = addedRepairSchema.optional();
const FIELDS = ['date'] as const;

interface Props {
  device: Device;
  /** Left out, one is added. */
  repair?: AddedRepair;
  onClose: () => void;
}

export function AddedRepairSheet({ device, repair, onClose }: Props) {
  const { t } = useTranslation();
  const today = dateInZone(useNow(), region.timezone);
  const discardPhotos = useDiscardPhotos();
  const draftName = `added-repair.${repair?.id ?? device.id}`;
  const [base] = useState(useDraftBase(draftName, baseSchema, repair));
  const draftId = useDraftId(draftName);
  const id = base?.id ?? draftId;
  const blank = { date: today, services: [], shopName: '', summary: '', photoPaths: [] };
  const form = useForm<AddedRepairDetails>({
    resolver: zodResolver(addedRepairDetailsSchema),
    defaultValues: base ?? blank,
  });
  const { control, getValues, setError } = form;
  const services = useController({ control, name: 'services' });
  const date = useController({ control, name: 'date' });
  const photos = useController({ control, name: 'photoPaths' });
  const edited = useHasEdits(control);
  const draft = useFormDraft(draftName, form, { base: base ?? { id } });
  const close = draft.closing(() => {
    void discardPhotos(getValues('photoPaths') ?? []);
    onClose();
  });

  const { add, edit } = useSaveAddedRepair(id, {
    onSaved: toastThen(t('common.saved'), close),
    onError(error) {
      haptics.failure();
      showFieldProblems(error, FIELDS, setError);
    },
  });
  const { isPending, error } = base ? edit : add;
  const save = form.handleSubmit((typed) =>
    base ? edit.save(base, typed) : add.mutate({ ...typed, deviceId: device.id }),
  );

  return (
    <ConfirmSheet
      title={t(repair ? 'addedRepair.edit' : 'addedRepair.add')}
      subtitle={t('addedRepair.help')}
      confirmLabel={t('common.save')}
      holdsInput={edited}
      request={{ isPending, error: failureBeyondFields(error, FIELDS) }}
      onConfirm={save}
      onClose={close}
    >
      {draft.resumed && <ResumedNotice />}
      <FieldFrame
        label={t('addedRepair.fields.services')}
        problem={services.fieldState.error?.message}
      >
        <ServiceChoices
          kind={device.kind}
          chosen={services.field.value}
          onChange={services.field.onChange}
        />
      </FieldFrame>
      <DateField
        label={t('addedRepair.fields.date')}
        value={date.field.value}
        onChange={date.field.onChange}
        earliest={EARLIEST_REPAIR_DATE}
        latest={today}
        problem={date.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="shopName"
        label={t('addedRepair.fields.shopName')}
        optional
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="summary"
        label={t('addedRepair.fields.summary')}
        optional
        multiline
      />
      <PhotoTray
        place={{ form: 'addedRepair', id: repair?.id ?? device.id }}
        paths={photos.field.value ?? []}
        onChange={photos.field.onChange}
        hint={t('addedRepair.receiptHint')}
        locked={isPending}
      />
      {edit.conflict && <ConflictSheet {...edit.conflict} />}
    </ConfirmSheet>
  );
}
