import { dotted, type Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import type { PdfContent } from '../../../pdf/content';
import { paperSizeIn } from '../../../pdf/paper-size';
import { balanceOf, chargesSection, paymentsSection, totalCharged } from './bill';
import { closingDay, warrantyTerms } from './format';
import { factRows, figuresSection, titleSection } from './layout';
import { addresseeCell, deviceCell, shopCell } from './parties';

/** Like the record, it draws on nothing but the closed repair. */
export function receiptPdf(t: TFunction, repair: Repair, number: number): PdfContent {
  const { shop, dueMinor, paidMinor, workDone, outcome } = repair;
  const balance = balanceOf(t, repair);
  const settled = dueMinor === 0 && paidMinor > 0;
  const parties = [shopCell(t, repair), addresseeCell(t, repair), deviceCell(t, repair)];
  return {
    kind: t('receiptPdf.title'),
    label: t('receiptPdf.number', { number }),
    size: paperSizeIn(shop.timezone),
    timezone: shop.timezone,
    smallPrint: t('receiptPdf.smallPrint', { shop: shop.name }),
    sections: [
      titleSection(
        t('receiptPdf.heading', { number }),
        dotted(shop.name, settled ? t('billPdf.settled') : null),
      ),
      figuresSection([
        { label: t('receiptPdf.date'), value: closingDay(t, repair) },
        { label: t('facts.reference'), value: repair.reference },
        { label: t('billRows.total'), value: totalCharged(t, repair, repair.totalMinor ?? 0) },
        ...(balance ? [balance] : []),
      ]),
      { rows: [{ cells: parties }] },
      chargesSection(t, repair),
      paymentsSection(t, repair),
      {
        heading: t('receiptPdf.work'),
        rows: factRows(t, {
          outcome: outcome && t(`outcomes.${outcome}`),
          workDone,
          warranty: warrantyTerms(t, repair),
        }),
      },
    ],
  };
}
