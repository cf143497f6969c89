import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { useExport } from '@/hooks/useExport';
import { usePrint } from '@/hooks/usePrint';

export function ReceiptMenu({ record }: { record: Repair }) {
  const { t } = useTranslation();
  const save = useExport();
  const print = usePrint();
  const { id, reference, receiptNumber: number } = record;
  if (number === null) return null;

  const receipt = {
    path: `/repairs/${id}/receipt.pdf`,
    fileName: `${t('receipt.file', { number, reference })}.pdf`,
  };
  return (
    <>
      <Menu>
        <MenuRow
          icon="download-outline"
          title={t('receipt.save')}
          busy={save.isPending}
          onPress={() => save.mutate(receipt)}
        />
        <MenuRow
          icon="print-outline"
          title={t('receipt.print')}
          busy={print.isPending}
          onPress={() => print.mutate(receipt)}
        />
      </Menu>
      <FailureNotice error={(save.submittedAt > print.submittedAt ? save : print).error} />
    </>
  );
}
