import { isWarrantyEnding, warrantyDaysLeft, type Repair, type Role } from '@mendlane/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useBookAgain } from '@/hooks/booking/useBookAgain';
import { useClaimObstacle, type ClaimObstacle } from '@/hooks/records/useClaimObstacle';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useQueuedBookings } from '@/hooks/useOutbox';
import { WrittenClaimSheet } from './WrittenClaimSheet';

function ClaimButton({ record }: { record: Repair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookAgain = useBookAgain();
  const unsent = useQueuedBookings().map(({ booking }) => booking);
  const claim = [...(useRepairs().data ?? []), ...unsent].find(
    ({ follows }) => follows?.repairId === record.id && follows.reason === 'warranty',
  );
  const obstacle = useClaimObstacle(record);
  const [writing, setWriting] = useState<ClaimObstacle>();

  function press() {
    if (claim) navigation.dispatch(StackActions.push('Repair', { repairId: claim.id }));
    else if (obstacle) setWriting(obstacle);
    else bookAgain(record, 'warranty');
  }
  return (
    <>
      <Button
        look="secondary"
        label={t(claim ? 'record.openClaim' : 'record.reportProblem')}
        onPress={press}
      />
      {writing && (
        <WrittenClaimSheet
          record={record}
          obstacle={writing}
          onClose={() => setWriting(undefined)}
        />
      )}
    </>
  );
}

export function WarrantyNotice({ record, side, now }: { record: Repair; side: Role; now: Date }) {
  const { t } = useTranslation();
  const count = warrantyDaysLeft(record, now);
  if (count === null) return null;
  return (
    <Notice
      tone={isWarrantyEnding(record, now) ? 'amber' : 'emerald'}
      icon="shield-checkmark-outline"
      title={t('record.warranty.left', { count })}
    >
      {side === 'customer' && <ClaimButton record={record} />}
    </Notice>
  );
}
