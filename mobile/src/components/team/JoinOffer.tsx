import { zodResolver } from '@hookform/resolvers/zod';
import { userChangeSchema, type ReceivedInvite } from '@mendlane/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { NameField } from '@/components/account/NameField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FormLock } from '@/components/ui/FormLock';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { useAcceptInvite, useDeclineInvite } from '@/hooks/team/useInvites';
import { useFormDraft } from '@/hooks/useFormDraft';
import { isRefusal } from '@/lib/problems';
import { toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { TeamHero } from './TeamHero';

interface Props {
  invite: ReceivedInvite;
  /** They put it off, or declined it. */
  onPass: () => void;
}

export function JoinOffer({ invite, onPass }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  const { shopName: shop, byName } = invite;
  const accept = useAcceptInvite(invite.id, () => toastSuccess(t('join.done', { shop })));
  const decline = useDeclineInvite(invite.id, onPass);
  const form = useForm({
    resolver: zodResolver(userChangeSchema),
    defaultValues: user.name ? {} : { name: '' },
  });
  const draft = useFormDraft('own-name', form);
  const submit = form.handleSubmit(({ name }) =>
    accept.mutateAsync(user.name ? undefined : name).then(draft.drop, haptics.failure),
  );
  const obstacle = isRefusal(accept.error, 'not_found') ? 'withdrawn' : invite.obstacle;

  return (
    <Screen
      title={t('join.title')}
      error={obstacle ? null : accept.error}
      footer={
        <>
          {!obstacle && (
            <Button label={t('join.action', { shop })} busy={accept.isPending} onPress={submit} />
          )}
          <ButtonRow>
            <ConfirmButton
              button={{ label: t('join.decline.action') }}
              destructive
              title={t('join.decline.question')}
              subtitle={t('join.decline.help', { shop })}
              confirmLabel={t('join.decline.action')}
              request={decline}
              onConfirm={() => decline.mutate()}
            />
            <Button look="secondary" label={t('common.notNow')} onPress={onPass} />
          </ButtonRow>
        </>
      }
    >
      <TeamHero
        label={byName ? t('join.from', { name: byName }) : t('join.fromOwner')}
        title={shop}
        text={invite.addressText}
      />
      {obstacle && (
        <Notice
          role="status"
          tone="amber"
          icon="alert-circle-outline"
          title={t(`join.obstacle.${obstacle}.title`)}
          text={t(`join.obstacle.${obstacle}.text`)}
        />
      )}
      {!obstacle && !user.name && (
        <FormLock locked={accept.isPending}>
          <NameField control={form.control} hint={t('join.nameHint')} onSubmit={submit} />
        </FormLock>
      )}
      {!obstacle && user.role === 'customer' && (
        <Notice icon="swap-horizontal" text={t('join.becomesBusiness')} />
      )}
      <Menu title={t('join.asTechnician')}>
        <MenuRow
          icon="file-tray-outline"
          title={t('join.queue.title')}
          subtitle={t('join.queue.text')}
        />
        <MenuRow
          icon="construct-outline"
          tone="violet"
          title={t('join.bench.title')}
          subtitle={t('join.bench.text')}
        />
      </Menu>
    </Screen>
  );
}
