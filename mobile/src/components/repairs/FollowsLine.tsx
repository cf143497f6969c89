import type { RecordLink, Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/ui/IconLine';
import { withNeutral } from '@/lib/tolerant';
import type { IconName } from '@/theme/icons';

export const LINK_ICONS = withNeutral<RecordLink['reason'], IconName>('link-outline', {
  again: 'link-outline',
  warranty: 'shield-checkmark-outline',
});

export function FollowsLine({ link }: { link: NonNullable<Repair['follows']> }) {
  const { t } = useTranslation();
  const { reason, reference } = link;
  return (
    <IconLine icon={LINK_ICONS[reason]} color="link" text={t(`follows.${reason}`, { reference })} />
  );
}
