import { formatEmail, type Invite, type Member } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Monogram } from '@/components/ui/Monogram';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { dayInSentence } from '@/lib/relativeTime';
import { withNeutral } from '@/lib/tolerant';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';

const ROLE_LOOKS = withNeutral<Member['role'], { tone: Tone; icon: IconName }>(
  { tone: 'grey', icon: 'person' },
  { owner: { tone: 'blue', icon: 'key' }, tech: { tone: 'emerald', icon: 'construct' } },
);

interface RowProps {
  picture: ReactNode;
  name: string;
  email?: string;
  pill: ReactNode;
  when: string;
  /** Without it the row only informs. */
  onPress?: () => void;
}

function PersonRow({ picture, name, email, pill, when, onPress }: RowProps) {
  const content = (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      {picture}
      <View className="flex-1">
        <Text variant="rowTitle">{name}</Text>
        {email ? <Text variant="meta">{email}</Text> : null}
        <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {pill}
          <Text variant="caption">{when}</Text>
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
    </View>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

type Shared = Pick<RowProps, 'onPress'> & { now: Date };

export function MemberRow({
  member,
  own,
  now,
  onPress,
}: Shared & { member: Member; own: boolean }) {
  const { t } = useTranslation();
  const { role, joinedAt } = member;
  const email = formatEmail(member.email);
  const name = member.name || email;
  return (
    <PersonRow
      picture={<Monogram name={name} />}
      name={own ? t('team.you', { name }) : name}
      email={email}
      pill={<Pill {...ROLE_LOOKS[role]} label={t(`team.role.${role}`)} />}
      when={t('team.joined', dayInSentence(new Date(joinedAt), now))}
      onPress={onPress}
    />
  );
}

export function InviteRow({ invite, now, onPress }: Shared & { invite: Invite }) {
  const { t } = useTranslation();
  const expiresAt = new Date(invite.expiresAt);
  const state = expiresAt > now ? 'open' : 'expired';
  const tone = state === 'open' ? 'amber' : 'grey';
  return (
    <PersonRow
      picture={<IconTile icon="mail-outline" tone={tone} />}
      name={formatEmail(invite.email)}
      pill={<Pill tone={tone} label={t(`invite.${state}.label`)} />}
      when={t(`invite.${state}.when`, dayInSentence(expiresAt, now))}
      onPress={onPress}
    />
  );
}
