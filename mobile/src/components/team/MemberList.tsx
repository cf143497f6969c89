import type { Member } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { Menu } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { MemberSheet } from './MemberSheet';
import { MemberRow } from './TeamRows';

export function MemberList({ members }: { members: Member[] }) {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const [chosen, setChosen] = useState<Member | null>(null);
  const owns = user.shopRole === 'owner';
  return (
    <>
      <Section title={t('team.members')}>
        <Menu>
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              own={member.id === user.id}
              now={now}
              onPress={owns && member.id !== user.id ? () => setChosen(member) : undefined}
            />
          ))}
        </Menu>
        {owns && members.length > 1 && <Text variant="meta">{t('team.ownerStays')}</Text>}
      </Section>
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
