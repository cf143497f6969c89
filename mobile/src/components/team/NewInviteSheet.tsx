import { zodResolver } from '@hookform/resolvers/zod';
import { newInviteSchema, TEAM, type Invite } from '@mendlane/domain';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/account/EmailField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSendInvite } from '@/hooks/team/useTeam';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useNow } from '@/hooks/useNow';
import { showFieldProblems, failureBeyondFields } from '@/lib/formProblems';
import { toastThen } from '@/lib/toast';

const FIELDS = ['email'] as const;

export function NewInviteSheet({ invites, onClose }: { invites: Invite[]; onClose: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const send = useSendInvite();
  const form = useForm({ resolver: zodResolver(newInviteSchema), defaultValues: { email: '' } });
  const close = useFormDraft('invite', form).closing(onClose);
  const submit = form.handleSubmit(({ email }) => {
    if (send.isPending) return;
    if (invites.some((invite) => invite.email === email && new Date(invite.expiresAt) > now)) {
      form.setError('email', { message: t('invite.already') });
      return;
    }
    send.mutate(email, {
      onError: (error) => showFieldProblems(error, FIELDS, form.setError),
      onSuccess: toastThen(t('invite.sent'), close),
    });
  });

  return (
    <ConfirmSheet
      title={t('invite.action')}
      subtitle={t('invite.help', { days: TEAM.inviteDays })}
      confirmLabel={t('invite.send')}
      holdsInput={form.formState.isDirty}
      request={{ isPending: send.isPending, error: failureBeyondFields(send.error, FIELDS) }}
      onConfirm={submit}
      onClose={close}
    >
      <Controller
        control={form.control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <EmailField
            ref={ref}
            value={value}
            onChangeText={onChange}
            problem={fieldState.error?.message}
            autoComplete="off"
            onSubmit={submit}
          />
        )}
      />
    </ConfirmSheet>
  );
}
