import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';

export const LINK_ICONS = { again: 'link-outline', warranty: 'shield-checkmark-outline' } as const;

export function FollowsLine({ link }: { link: NonNullable<Repair['follows']> }) {
  const { t } = useTranslation();
  const { reason, reference } = link;
  return (
    <IconLine icon={LINK_ICONS[reason]} color="link" text={t(`follows.${reason}`, { reference })} />
  );
}
