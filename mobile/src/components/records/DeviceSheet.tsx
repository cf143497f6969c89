import { zodResolver } from '@hookform/resolvers/zod';
import { deviceSchema, type Device } from '@mendlane/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConflictSheet } from '@/components/layout/ConflictSheet';
import { ResumedNotice } from '@/components/layout/ResumedNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAddDevice, useDevices, useEditDevice } from '@/hooks/records/useDevices';
import { useDraftBase, useDraftId, useFormDraft } from '@/hooks/useFormDraft';
import { useHasEdits } from '@/hooks/useHasEdits';
import { blankDevice, deviceFormSchema } from '@/lib/records/deviceForm';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { DeviceFields } from './DeviceFields';

const baseSchema = deviceSchema.optional();

/** Edits the device, or adds one. */
export function DeviceSheet({ device, onClose }: { device?: Device; onClose: () => void }) {
  const { t } = useTranslation();
  const devices = useDevices();
  const draftName = `device.${device?.id ?? 'new'}`;
  const [base] = useState(useDraftBase(draftName, baseSchema, device));
  const id = useDraftId(draftName);
  const defaultValues = base ?? blankDevice(id);
  const form = useForm({ resolver: zodResolver(deviceFormSchema), defaultValues });
  const edited = useHasEdits(form.control);
  const draft = useFormDraft(draftName, form, { base: base ?? { id } });
  const close = draft.closing(onClose);
  const finish = toastThen(t('common.saved'), close);
  const finishKnown = toastThen(t('devices.alreadySaved'), close);
  const add = useAddDevice();
  const edit = useEditDevice(defaultValues.id, { onSaved: finish, onError: haptics.failure });
  const save = form.handleSubmit((typed) =>
    base
      ? edit.save(base, typed)
      : add
          .mutateAsync(typed)
          .then((saved) => (saved.id === typed.id ? finish() : finishKnown()), haptics.failure),
  );

  return (
    <ConfirmSheet
      title={t(device ? 'devices.edit' : 'devices.add')}
      subtitle={device && t('devices.editHelp')}
      confirmLabel={t('common.save')}
      holdsInput={edited}
      request={base ? edit : add}
      onConfirm={save}
      onClose={close}
    >
      {draft.resumed && <ResumedNotice />}
      <DeviceFields form={form} saved={devices.data} />
      {edit.conflict && <ConflictSheet {...edit.conflict} />}
    </ConfirmSheet>
  );
}
