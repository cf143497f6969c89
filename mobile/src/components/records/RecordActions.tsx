import type { Repair, Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { useBookAgain } from '@/hooks/booking/useBookAgain';
import { useTryAnotherShop } from '@/hooks/booking/useTryAnotherShop';
import { usePrintOrSave } from '@/hooks/usePrintOrSave';
import { receiptFile } from '@/lib/records/receiptFile';

export function RecordActions({ record, side }: { record: Repair; side: Role }) {
  const { t } = useTranslation();
  const bookAgain = useBookAgain();
  const tryAnotherShop = useTryAnotherShop();
  const turnedAway = side === 'customer' && record.status === 'declined';
  const { print, save, error } = usePrintOrSave();
  const receipt = side === 'staff' ? receiptFile(record) : null;
  const file = {
    path: `/repairs/${record.id}/record.pdf`,
    fileName: `${t('record.title')} ${record.reference}.pdf`,
  };
  return (
    <>
      <FailureNotice error={error} />
      {turnedAway && (
        <Button
          label={t('repair.elsewhere.action')}
          icon="arrow-forward"
          busy={tryAnotherShop.isPending}
          onPress={() => tryAnotherShop.mutate(record)}
        />
      )}
      <ButtonRow>
        {side === 'customer' && (
          <Button
            look="secondary"
            label={t('record.bookAgain')}
            onPress={() => bookAgain(record, 'again')}
          />
        )}
        <Button
          look={turnedAway || receipt ? 'secondary' : 'primary'}
          label={t('record.savePdf')}
          icon="download-outline"
          busy={save.isPending}
          onPress={() => save.mutate(file)}
        />
        {receipt && (
          <Button
            label={t('receipt.print')}
            icon="print-outline"
            busy={print.isPending}
            onPress={() => print.mutate(receipt)}
          />
        )}
      </ButtonRow>
    </>
  );
}
