import { dotted, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { describeReadyBy } from '@/lib/repairs/readyBy';
import { STATUS_LOOKS } from '@/lib/repairs/repairStages';
import { DeviceHero } from './DeviceHero';

interface Props {
  repair: Repair;
  subtitle: string;
  now: Date;
}

export function RepairHero({ repair, subtitle, now }: Props) {
  const { t } = useTranslation();
  return (
    <DeviceHero
      device={repair.device}
      subtitle={dotted(subtitle, describeReadyBy(repair, now))}
      status={t(`status.${repair.status}`)}
      stage={STATUS_LOOKS[repair.status].stage}
    />
  );
}
