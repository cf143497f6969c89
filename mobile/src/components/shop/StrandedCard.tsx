import { phoneToCall, type Repair } from '@mendlane/domain';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { RepairHeadline } from '@/components/repairs/RepairHeadline';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { announceOpen, OpenMark } from '@/components/ui/openMark';
import { Tappable } from '@/components/ui/Tappable';
import { call } from '@/lib/contact';
import { formatDropOff } from '@/lib/shopTime';

interface Props {
  repair: Repair;
  online: boolean;
  onPress: () => void;
  onReschedule: () => void;
}

export function StrandedCard({ repair, online, onPress, onReschedule }: Props) {
  const { t } = useTranslation();
  const open = use(OpenMark);
  const { name } = repair.customer;
  const phone = phoneToCall(repair);
  return (
    <Card className="gap-3">
      <Tappable onPress={onPress} {...announceOpen(open)} className="gap-2.5">
        <RepairHeadline repair={repair} subtitle={`${name} · ${repair.reference}`} />
        <IconLine icon="calendar-outline" color="amber-text" text={formatDropOff(repair)} />
      </Tappable>
      <ButtonRow>
        {phone !== null && (
          <Button
            look="secondary"
            leadingIcon="call-outline"
            label={t('shop.call')}
            onPress={() => call(phone)}
          />
        )}
        <Button label={t('plans.reschedule.action')} disabled={!online} onPress={onReschedule} />
      </ButtonRow>
    </Card>
  );
}
