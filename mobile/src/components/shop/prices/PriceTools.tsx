import type { PriceChange, PriceList, Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { useEditPrices } from '@/hooks/shop/usePriceDraft';
import { usePriceExport } from '@/hooks/shop/usePriceFile';
import { describeAddedTax } from '@/lib/shop/priceWords';
import { toastFailure } from '@/lib/toast';

interface Props {
  shop: Shop;
  list: PriceList;
  /** A file deals with the saved list, so it has to wait. */
  unsaved: boolean;
  /** What the last import did, while that can be undone. */
  imported?: PriceChange[];
  onUndone: () => void;
  onOpen: (sheet: 'import' | 'adjust') => void;
}

/** What stands above the owner's list. */
export function PriceTools({ shop, list, unsaved, imported, onUndone, onOpen }: Props) {
  const { t } = useTranslation();
  const { currency, toReview } = list;
  const exporting = usePriceExport(shop);
  const undo = useEditPrices(shop, list, onUndone);
  const tax = describeAddedTax(shop);
  const onceSaved = (act: () => void) => () => {
    if (unsaved) toastFailure(t('priceEditor.file.saveFirst'));
    else if (!exporting.isPending) act();
  };

  return (
    <>
      {toReview && (
        <Notice
          role="status"
          tone="amber"
          icon="cash-outline"
          title={t('priceEditor.review.title', { currency })}
          text={t('priceEditor.review.help', { former: toReview.formerCurrency })}
        />
      )}
      {imported && (
        <Notice
          role="status"
          tone="emerald"
          icon="checkmark-circle"
          text={t('priceEditor.file.done')}
        >
          <Button
            look="secondary"
            leadingIcon="arrow-undo-outline"
            label={t('priceEditor.file.undo')}
            busy={undo.isPending}
            onPress={() => undo.mutate(imported.map(({ from, to }) => ({ from: to, to: from })))}
          />
        </Notice>
      )}
      <FailureNotice error={exporting.error ?? (imported && undo.error)} />
      <ChipWrap className="-my-1">
        <Chip
          icon="cloud-upload-outline"
          label={t('priceEditor.file.import')}
          onPress={onceSaved(() => onOpen('import'))}
        />
        <Chip
          icon={exporting.isPending ? 'hourglass-outline' : 'download-outline'}
          label={t('priceEditor.file.export')}
          onPress={onceSaved(exporting.start)}
        />
        <Chip
          icon="trending-up-outline"
          label={t('priceEditor.adjust.action')}
          onPress={() => onOpen('adjust')}
        />
      </ChipWrap>
      {tax !== undefined && <IconLine icon="receipt-outline" text={tax} />}
    </>
  );
}
