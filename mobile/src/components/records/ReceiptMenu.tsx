import type { Repair, Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { usePrintOrSave } from '@/hooks/usePrintOrSave';
import { receiptFile } from '@/lib/records/receiptFile';

/** Staff print from the footer instead, with the customer waiting. */
export function ReceiptMenu({ record, side }: { record: Repair; side: Role }) {
  const { t } = useTranslation();
  const { print, save, error } = usePrintOrSave();
  const receipt = receiptFile(record);
  if (!receipt) return null;

  return (
    <>
      <Menu>
        <MenuRow
          icon="download-outline"
          title={t('receipt.save')}
          busy={save.isPending}
          onPress={() => save.mutate(receipt)}
        />
        {side === 'customer' && (
          <MenuRow
            icon="print-outline"
            title={t('receipt.print')}
            busy={print.isPending}
            onPress={() => print.mutate(receipt)}
          />
        )}
      </Menu>
      <FailureNotice error={error} />
    </>
  );
}
