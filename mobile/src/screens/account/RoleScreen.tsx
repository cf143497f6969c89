import { zodResolver } from '@hookform/resolvers/zod';
import { ROLES, userChangeSchema, type Role } from '@mendlane/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NameField } from '@/components/account/NameField';
import { PrivacyLink } from '@/components/account/PrivacyLink';
import { WaitingBookingNotice } from '@/components/account/WaitingBookingNotice';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { FormLock } from '@/components/ui/FormLock';
import { IconButton } from '@/components/ui/IconButton';
import { Question } from '@/components/ui/Question';
import { useChangeUser, useSignOut } from '@/hooks/account/useAccount';
import { useSignInPurpose } from '@/hooks/account/useSignInPurpose';
import { useFormDraft } from '@/hooks/useFormDraft';
import { haptics } from '@/platform/haptics';
import { ROLE_ICONS } from '@/theme/icons';

export function RoleScreen() {
  const { t } = useTranslation();
  const change = useChangeUser();
  const signOut = useSignOut();
  const [purpose] = useSignInPurpose();
  const [chosen, setChosen] = useState<Role>(purpose?.kind === 'business' ? 'staff' : 'customer');
  const form = useForm({ resolver: zodResolver(userChangeSchema), defaultValues: { name: '' } });
  const draft = useFormDraft('own-name', form);
  const submit = form.handleSubmit(({ name }) =>
    change.mutateAsync({ name, role: chosen }).then(draft.drop, haptics.failure),
  );

  return (
    <Screen
      title={t('role.title')}
      titleAction={
        <IconButton
          icon="log-out-outline"
          label={t('profile.signOut')}
          onPress={() => signOut.mutate()}
        />
      }
      error={change.error}
      footer={
        <Button
          label={t('common.continue')}
          icon="arrow-forward"
          busy={change.isPending}
          onPress={submit}
        />
      }
    >
      <Question title={t('role.question')} text={t('role.help')} />
      <FormLock locked={change.isPending}>
        <View role="radiogroup" aria-label={t('role.question')} className="gap-2.5">
          {ROLES.map((role) => (
            <ChoiceCard
              key={role}
              icon={ROLE_ICONS[role]}
              tone={role === 'customer' ? 'emerald' : 'violet'}
              title={t(`role.${role}.title`)}
              text={t(`role.${role}.text`)}
              selected={role === chosen}
              onPress={() => setChosen(role)}
            />
          ))}
        </View>
        <NameField control={form.control} hint={t('role.nameHint')} onSubmit={submit} />
      </FormLock>
      {chosen === 'customer' && <WaitingBookingNotice />}
      <PrivacyLink />
    </Screen>
  );
}
