import type { TFunction } from 'i18next';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { PdfContent } from './content';
import { flowSections } from './flow';
import type { Fonts } from './fonts';
import { drawFooters, drawLetterhead, UNDER_LETTERHEAD } from './letterhead';
import { Typesetter } from './typesetter';

export async function renderPdf(t: TFunction, content: PdfContent, fonts: Fonts, now: Date) {
  const pdf = new PDFDocument({
    size: content.size,
    pdfVersion: '1.7',
    lang: t('language'),
    bufferPages: true,
    displayTitle: true,
    info: { Title: `${content.kind} · ${content.label}`, Creator: 'Mendlane', CreationDate: now },
  });
  const typesetter = new Typesetter(pdf, fonts);

  drawLetterhead(pdf, typesetter, content);
  flowSections(pdf, typesetter, content.sections, UNDER_LETTERHEAD);
  drawFooters(t, pdf, typesetter, content);
  pdf.end();
  return buffer(pdf);
}
