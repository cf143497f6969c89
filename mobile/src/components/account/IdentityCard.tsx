import type { User } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Monogram } from '@/components/ui/Monogram';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ROLE_ICONS } from '@/theme/icons';

export function IdentityCard({ user: { name, email, role } }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Card flush className="items-center gap-1 p-5">
      <Monogram large name={name} />
      <Text variant="heading" className="mt-2 max-w-full text-center">
        {name}
      </Text>
      <Text variant="meta" className="mb-2 max-w-full text-center">
        {email}
      </Text>
      {role && <Pill tone="blue" icon={ROLE_ICONS[role]} label={t(`profile.${role}`)} />}
    </Card>
  );
}
