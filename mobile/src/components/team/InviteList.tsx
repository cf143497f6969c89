import type { Invite } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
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
        <Section title={t('team.invites')}>
          <Menu>
            {invites.map((invite) => (
              <InviteRow
                key={invite.id}
                invite={invite}
                now={now}
                onPress={() => setChosen(invite)}
              />
            ))}
          </Menu>
        </Section>
      )}
      {chosen && <SentInviteSheet invite={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
