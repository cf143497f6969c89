import { warrantyDaysLeft, type Repair, type Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useBookAgain } from '@/hooks/useBookAgain';

export function WarrantyNotice({ record, side, now }: { record: Repair; side: Role; now: Date }) {
  const { t } = useTranslation();
  const bookAgain = useBookAgain();
  const count = warrantyDaysLeft(record, now);
  if (count === null) return null;
  return (
    <Notice
      tone="emerald"
      icon="shield-checkmark-outline"
      title={t('record.warranty.left', { count })}
    >
      {side === 'customer' && (
        <Button
          look="secondary"
          label={t('record.reportProblem')}
          onPress={() => bookAgain(record, 'warranty')}
        />
      )}
    </Notice>
  );
}
