import type { Repair } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import type { PdfContent } from '../../../pdf/content';
import { deviceHistoryPdf, type HistorySource } from './device-history';
import type { Album } from './layout';
import type { PrintedMessage } from './queries';
import { recordPdf } from './record';

/** The facts that a document is made from. A thread words them, which takes long for a large one. */
export type PdfSource =
  | { document: 'record'; repair: Repair; messages: PrintedMessage[]; album: Album }
  | ({ document: 'history' } & HistorySource);

export const wordPdf = (t: TFunction, source: PdfSource): PdfContent =>
  source.document === 'record'
    ? recordPdf(t, source.repair, source.messages, source.album)
    : deviceHistoryPdf(t, source);

export const pdfFileName = (source: PdfSource): string =>
  source.document === 'record'
    ? `mendlane-record-${source.repair.reference}.pdf`
    : 'mendlane-service-history.pdf';
