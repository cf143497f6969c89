import { warrantyDaysLeft, type Repair, type Role } from '@mendlane/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useBookAgain } from '@/hooks/booking/useBookAgain';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useQueuedBookings } from '@/hooks/useOutbox';

function ClaimButton({ record }: { record: Repair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookAgain = useBookAgain();
  const unsent = useQueuedBookings().map(({ booking }) => booking);
  const claim = [...(useRepairs().data ?? []), ...unsent].find(
    ({ follows }) => follows?.repairId === record.id && follows.reason === 'warranty',
  );
  return (
    <Button
      look="secondary"
      label={t(claim ? 'record.openClaim' : 'record.reportProblem')}
      onPress={() =>
        claim
          ? navigation.dispatch(StackActions.push('Repair', { repairId: claim.id }))
          : bookAgain(record, 'warranty')
      }
    />
  );
}

export function WarrantyNotice({ record, side, now }: { record: Repair; side: Role; now: Date }) {
  const { t } = useTranslation();
  const count = warrantyDaysLeft(record, now);
  if (count === null) return null;
  return (
    <Notice
      tone="emerald"
      icon="shield-checkmark-outline"
      title={t('record.warranty.left', { count })}
    >
      {side === 'customer' && <ClaimButton record={record} />}
    </Notice>
  );
}
