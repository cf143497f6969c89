import type { Status } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { STATUS_LOOKS } from '@/lib/repairs/repairStages';

export function StatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Pill tone={STATUS_LOOKS[status].tone} label={t(`status.${status}`)} />;
}
