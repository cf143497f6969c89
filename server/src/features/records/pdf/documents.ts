import type { Repair, Shop } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import type { FixedPage, PdfContent } from '../../../pdf/content';
import { deviceHistoryPdf, type HistorySource } from './device-history';
import { posterPdf } from './poster';
import { receiptPdf } from './receipt';
import { recordPdf, type RecordSource } from './record';
import { slipPdf, type Slip } from './slip';
import { tagPdf } from './tag';

/** The facts that a document is made from. A thread words them, which takes long for a large one. */
export type PdfSource =
  | ({ document: 'slip' } & Slip)
  | { document: 'tag'; repair: Repair; url: string }
  | { document: 'poster'; shop: Shop; url: string }
  | { document: 'receipt'; repair: Repair; number: number }
  | ({ document: 'record' } & RecordSource)
  | ({ document: 'history' } & HistorySource);

export function wordPdf(t: TFunction, source: PdfSource): PdfContent | FixedPage {
  switch (source.document) {
    case 'slip':
      return slipPdf(t, source);
    case 'tag':
      return tagPdf(t, source.repair, source.url);
    case 'poster':
      return posterPdf(t, source.shop, source.url);
    case 'receipt':
      return receiptPdf(t, source.repair, source.number);
    case 'record':
      return recordPdf(t, source);
    case 'history':
      return deviceHistoryPdf(t, source);
  }
}

export function pdfFileName(source: PdfSource): string {
  if ('repair' in source) return `mendlane-${source.document}-${source.repair.reference}.pdf`;
  return source.document === 'poster' ? 'mendlane-poster.pdf' : 'mendlane-service-history.pdf';
}
