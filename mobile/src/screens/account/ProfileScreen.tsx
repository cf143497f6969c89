import { zodResolver } from '@hookform/resolvers/zod';
import { formatEmail, userChangeSchema, userSchema } from '@mendlane/domain';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { AccountActions } from '@/components/account/AccountActions';
import { DataAndAbout } from '@/components/account/DataAndAbout';
import { LanguageChoice } from '@/components/account/LanguageChoice';
import { NameField } from '@/components/account/NameField';
import { SignOutButton } from '@/components/account/SignOutButton';
import { ConflictSheet } from '@/components/layout/ConflictSheet';
import { ListPane } from '@/components/layout/ListPane';
import { ResumedNotice } from '@/components/layout/ResumedNotice';
import { Screen } from '@/components/layout/Screen';
import { UnsavedGuard } from '@/components/layout/UnsavedGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { FormLock } from '@/components/ui/FormLock';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Monogram } from '@/components/ui/Monogram';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { NotificationSettings } from '@/components/updates/NotificationSettings';
import { useSaveProfile } from '@/hooks/account/useSaveProfile';
import { useDraftBase, useFormDraft } from '@/hooks/useFormDraft';
import { useOpensScreen } from '@/hooks/usePane';
import { typedProfile } from '@/lib/account/profileForm';
import { showFieldProblems, failureBeyondFields } from '@/lib/formProblems';
import { storedPhone } from '@/lib/storedPhone';
import { toastSuccess } from '@/lib/toast';
import { isBorrowed } from '@/platform/borrowedTab';
import { region } from '@/platform/region';
import { ROLE_ICONS } from '@/theme/icons';

const FIELDS = ['name', 'phone'] as const;

export function ProfileScreen() {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  const user = useUser();
  const base = useDraftBase('profile', userSchema, user);
  const form = useForm({ resolver: zodResolver(userChangeSchema), values: typedProfile(base) });
  const draft = useFormDraft('profile', form, { base });
  const { isDirty } = useFormState({ control: form.control });

  const change = useSaveProfile({
    onError: (error) => showFieldProblems(error, FIELDS, form.setError),
    onSaved: (saved) => {
      form.reset(typedProfile(saved));
      draft.drop();
      toastSuccess(t('common.saved'));
    },
  });
  const save = form.handleSubmit(({ name, phone }) =>
    change.save(base, { name, phone: storedPhone(phone, region.country) }),
  );

  return (
    <ListPane of="profile">
      <Screen
        title={t('profile.title')}
        error={failureBeyondFields(change.error, FIELDS)}
        footer={
          isDirty && (
            <Button
              label={t('common.save')}
              icon="checkmark"
              busy={change.isPending}
              onPress={save}
            />
          )
        }
      >
        <Card flush className="items-center gap-1 p-5">
          <Monogram large name={user.name} />
          <Text variant="heading" className="mt-2 max-w-full text-center">
            {user.name}
          </Text>
          <Text variant="meta" className="mb-2 max-w-full text-center">
            {formatEmail(user.email)}
          </Text>
          {user.role && (
            <Pill tone="blue" icon={ROLE_ICONS[user.role]} label={t(`profile.${user.role}`)} />
          )}
        </Card>
        {isBorrowed() && (
          <Notice
            tone="amber"
            icon="desktop-outline"
            title={t('borrowed.label')}
            text={t('borrowed.reminder')}
          />
        )}
        <Section title={t('profile.details')}>
          <Card className="gap-3.5">
            {draft.resumed && <ResumedNotice />}
            <FormLock locked={change.isPending}>
              <NameField control={form.control} onSubmit={save} />
              <FormField
                control={form.control}
                name="phone"
                label={t('profile.phone')}
                optional
                hint={user.role === 'customer' ? t('profile.phoneHint') : undefined}
                icon="call-outline"
                inputMode="tel"
                autoComplete="tel"
                onSubmitEditing={() => void save()}
              />
            </FormLock>
          </Card>
        </Section>
        {user.role === 'customer' && (
          <Menu>
            <MenuRow
              icon="hardware-chip-outline"
              title={t('devices.title')}
              subtitle={t('devices.help')}
              {...opens('Devices')}
            />
          </Menu>
        )}
        <NotificationSettings />
        <Menu>
          <LanguageChoice look="row" />
        </Menu>
        <AccountActions />
        <DataAndAbout />
        <SignOutButton />
        {change.conflict && <ConflictSheet {...change.conflict} />}
        <UnsavedGuard unsaved={isDirty} onDiscard={draft.drop} />
      </Screen>
    </ListPane>
  );
}
