import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { flowSections } from './flow';
import type { Fonts } from './fonts';
import { drawFooters, drawLetterhead, drawSmallPrint, UNDER_LETTERHEAD } from './letterhead';
import type { Paper } from './paper';
import { Typesetter } from './typesetter';

export async function renderPdf(paper: Paper, fonts: Fonts, now: Date): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: paper.size,
    pdfVersion: '1.7',
    lang: 'en',
    bufferPages: true,
    displayTitle: true,
    info: { Title: `${paper.kind} · ${paper.label}`, Creator: 'Mendlane', CreationDate: now },
  });
  const typesetter = new Typesetter(pdf, fonts);

  drawLetterhead(pdf, typesetter, paper);
  await flowSections(pdf, typesetter, paper.sections, UNDER_LETTERHEAD);
  drawSmallPrint(pdf, typesetter, paper);
  drawFooters(pdf, typesetter, paper);
  pdf.end();
  return buffer(pdf);
}
