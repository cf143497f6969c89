import type { Invite } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '@/components/ui/Menu';
import { useNow } from '@/hooks/useNow';
import { SentInviteSheet } from './SentInviteSheet';
import { InviteRow } from './TeamRows';

export function InviteList({ invites }: { invites: Invite[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const [chosen, setChosen] = useState<Invite | null>(null);
  return (
    <>
      {invites.length > 0 && (
        <Menu title={t('team.invites')}>
          {invites.map((invite) => (
            <InviteRow
              key={invite.id}
              invite={invite}
              now={now}
              onPress={() => setChosen(invite)}
            />
          ))}
        </Menu>
      )}
      {chosen && <SentInviteSheet invite={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
