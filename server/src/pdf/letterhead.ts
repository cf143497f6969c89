import { MARK_COLORS, PLASTER } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import type { Cell, PdfContent } from './content';
import { drawRow, setRow } from './rows';
import { COLORS, MARGINS } from './theme';
import { PLACEHOLDER, type Typesetter } from './typesetter';

const MARK_SIZE = 28;
const WORDMARK_INDENT = 21;
const PAGE_NUMBER_WIDTH = 90;
const FOOTER_HEIGHT = 36;
const SMALL_PRINT_HEIGHT = 74;

export const UNDER_LETTERHEAD = MARGINS.top + MARK_SIZE + 14;

function drawMark(pdf: PDFKit.PDFDocument, left: number, top: number) {
  const { strip, pad, dots } = PLASTER;
  pdf.save();
  pdf.translate(left + MARK_SIZE / 2, top + MARK_SIZE / 2).scale(MARK_SIZE / 100);
  pdf.roundedRect(-50, -50, 100, 100, 28).fill(COLORS.brand);
  pdf.rotate(-45);
  pdf.roundedRect(strip.x, strip.y, strip.width, strip.height, strip.rx).fill(MARK_COLORS.strip);
  pdf.rect(pad.x, pad.y, pad.width, pad.height).fill(MARK_COLORS.pad);
  for (const { cx, cy, r } of dots) pdf.circle(cx, cy, r).fill(MARK_COLORS.dots);
  pdf.restore();
}

function drawCells(pdf: PDFKit.PDFDocument, typesetter: Typesetter, top: number, cells: Cell[]) {
  drawRow(pdf, typesetter, { ...setRow(typesetter, { cells }, pdf.page.width), padding: 0 }, top);
}

export function drawLetterhead(
  pdf: PDFKit.PDFDocument,
  typesetter: Typesetter,
  { kind }: PdfContent,
): void {
  drawMark(pdf, MARGINS.side, MARGINS.top);
  drawCells(pdf, typesetter, MARGINS.top, [
    { texts: [], width: WORDMARK_INDENT },
    { texts: [['wordmark', 'Mendlane']] },
    { texts: [['kind', kind]], align: 'right' },
  ]);
}

const caption = (words: string): Cell => ({ texts: [['caption', words]] });

/** Comes last, once the number of pages is known. */
export function drawFooters(
  t: TFunction,
  pdf: PDFKit.PDFDocument,
  typesetter: Typesetter,
  { kind, label, smallPrint }: PdfContent,
): void {
  const unprintable = t('pdf.unprintable', { mark: PLACEHOLDER });
  const notes = typesetter.usedPlaceholder ? `${smallPrint}\n${unprintable}` : smallPrint;
  // In the last page's margin, so that it never takes a page of its own.
  drawCells(pdf, typesetter, pdf.page.height - SMALL_PRINT_HEIGHT, [caption(notes)]);

  const { count: pages } = pdf.bufferedPageRange();
  for (let page = 1; page <= pages; page++) {
    pdf.switchToPage(page - 1);
    drawCells(pdf, typesetter, pdf.page.height - FOOTER_HEIGHT, [
      caption(`${kind} · ${label}`),
      { ...caption(t('pdf.page', { page, pages })), width: PAGE_NUMBER_WIDTH, align: 'right' },
    ]);
  }
}
