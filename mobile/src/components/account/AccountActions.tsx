import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useChangeUser } from '@/hooks/account/useAccount';
import { useHistory, useRepairs } from '@/hooks/repairs/useRepairs';
import { useReceivedInvites } from '@/hooks/team/useInvites';
import { useOpensScreen } from '@/hooks/usePane';
import { CAN_BORROW, isBorrowed, restartTab } from '@/platform/borrowedTab';
import { EmailChangeSheet } from './EmailChangeSheet';

export function AccountActions() {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  const user = useUser();
  const change = useChangeUser();
  const hasNoRepairs = [useRepairs(), useHistory()].every(({ data }) => !data?.length);
  const invites = useReceivedInvites().data?.filter(({ obstacle }) => !obstacle);
  const [changingEmail, setChangingEmail] = useState(false);
  const otherRole = user.role === 'customer' ? 'staff' : 'customer';

  return (
    <Section title={t('profile.account')}>
      <Menu>
        {invites?.map(({ id, shopName }) => (
          <MenuRow
            key={id}
            icon="mail-unread-outline"
            tone="amber"
            title={t('join.row', { shop: shopName })}
            subtitle={t('join.rowHelp')}
            {...opens('Invite', { inviteId: id })}
          />
        ))}
        {!isBorrowed() && (
          <MenuRow
            icon="at"
            title={t('emailChange.title')}
            subtitle={t('emailChange.rowHelp')}
            onPress={() => setChangingEmail(true)}
          />
        )}
        <MenuRow
          icon="shield-checkmark-outline"
          tone="emerald"
          title={t('sessions.title')}
          subtitle={t('sessions.help')}
          {...opens('Sessions')}
        />
        {CAN_BORROW && !isBorrowed() && (
          <MenuRow
            icon="desktop-outline"
            tone="amber"
            title={t('borrowed.lend')}
            subtitle={t('borrowed.lendHelp')}
            onPress={() => restartTab(true)}
          />
        )}
        {hasNoRepairs && !user.shopId && (
          <MenuRow
            icon="swap-horizontal"
            tone="violet"
            title={t(`profile.switchTo.${otherRole}`)}
            subtitle={t('profile.switchHint')}
            onPress={() => change.mutate({ role: otherRole })}
          />
        )}
      </Menu>
      <FailureNotice error={change.error} />
      {changingEmail && <EmailChangeSheet onClose={() => setChangingEmail(false)} />}
    </Section>
  );
}
