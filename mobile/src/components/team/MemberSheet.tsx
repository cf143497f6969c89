import { formatEmail, type Member } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useHandOverShop, useRemoveMember } from '@/hooks/team/useTeam';
import { toastThen } from '@/lib/toast';

const STEPS = [
  { step: 'handOver', icon: 'key-outline', tone: 'blue' },
  { step: 'remove', icon: 'person-remove-outline', tone: 'rose' },
] as const;

/** One sheet both offers and confirms, since iOS drops a modal that opens as another closes. */
export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const changes = { handOver: useHandOverShop(), remove: useRemoveMember() };
  const [chosen, setChosen] = useState<keyof typeof changes | null>(null);
  const email = formatEmail(member.email);
  const name = member.name || email;

  if (!chosen) {
    return (
      <Sheet title={name} subtitle={email} onClose={onClose}>
        <Menu>
          {STEPS.map(({ step, ...tile }) => (
            <MenuRow
              key={step}
              {...tile}
              title={t(`team.${step}.action`)}
              subtitle={t(`team.${step}.hint`)}
              onPress={() => setChosen(step)}
            />
          ))}
        </Menu>
      </Sheet>
    );
  }

  const change = changes[chosen];
  const onSuccess = toastThen(t(`team.${chosen}.done`, { name }), onClose);
  return (
    <Sheet
      title={t(`team.${chosen}.question`, { name })}
      subtitle={t(`team.${chosen}.help`)}
      onClose={onClose}
      actions={
        <>
          <FailureNotice error={change.error} />
          <ButtonRow>
            <Button look="secondary" label={t('common.notNow')} onPress={onClose} />
            <Button
              look="danger"
              label={t(`team.${chosen}.confirm`)}
              busy={change.isPending}
              onPress={() => change.mutate(member.id, { onSuccess })}
            />
          </ButtonRow>
        </>
      }
    />
  );
}
