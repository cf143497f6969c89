import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/lib/dates';
import { describeParts } from '@/lib/repairs/parts';

export function PartsNotice({ repair, now }: { repair: Repair; now: Date }) {
  const { t } = useTranslation();
  const parts = describeParts(repair, now);
  if (!parts || repair.otherSideGone) return null;
  return (
    <Notice
      tone="amber"
      icon="cube-outline"
      title={t('parts.waiting')}
      text={t(`parts.notice.${parts.state}`, { day: formatDate(parts.date, 'longDate') })}
    />
  );
}
