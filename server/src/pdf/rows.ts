import type { Row } from './content';
import { COLORS, MARGINS, PHOTO_SIDE } from './theme';
import type { Line, Typesetter } from './typesetter';

const GUTTER = 16;
const PANEL_RADIUS = 10;
const PADDING = {
  plain: { x: 0, y: 2 },
  spaced: { x: 0, y: 5 },
  ruled: { x: 0, y: 4 },
  panel: { x: 16, y: 12 },
};

/** A row whose cells are placed and broken into lines. */
export interface SetRow extends Omit<Row, 'cells'> {
  padding: number;
  columns: { edge: number; align?: 'right'; lines: Line[]; photo?: Uint8Array }[];
}

const depthOf = (lines: Line[]) => lines.reduce((depth, { style }) => depth + style.leading, 0);

export const heightOf = ({ columns, padding }: SetRow): number =>
  Math.max(...columns.map(({ lines, photo }) => (photo ? PHOTO_SIDE : depthOf(lines)))) +
  2 * padding;

export function setRow(typesetter: Typesetter, { cells, ...row }: Row, pageWidth: number): SetRow {
  const padding = PADDING[row.look ?? 'plain'];
  let left = MARGINS.side + padding.x;
  const taken = cells.reduce((sum, { width = 0 }) => sum + width + GUTTER, 2 * left - GUTTER);
  const share = (pageWidth - taken) / cells.filter(({ width }) => !width).length;

  const columns = cells.map(({ texts, photo, width = share, align }) => {
    const edge = align ? left + width : left;
    left += width + GUTTER;
    return { edge, align, photo, lines: texts.flatMap((text) => typesetter.wrap(text, width)) };
  });
  return { ...row, padding: padding.y, columns };
}

/** Takes from a row as many lines as fit a height. */
export function takeTop(row: SetRow, height: number): SetRow {
  const columns = row.columns.map((column) => {
    let depth = 2 * row.padding;
    const over = column.lines.findIndex(({ style }) => (depth += style.leading) > height);
    return { ...column, lines: column.lines.splice(0, over < 0 ? Infinity : over) };
  });
  return { ...row, columns };
}

export function drawRow(
  pdf: PDFKit.PDFDocument,
  typesetter: Typesetter,
  row: SetRow,
  top: number,
): void {
  const width = pdf.page.width - 2 * MARGINS.side;
  const height = heightOf(row);
  if (row.look === 'panel') {
    pdf.roundedRect(MARGINS.side, top, width, height, PANEL_RADIUS).fill(COLORS.panel);
  }
  if (row.look === 'ruled') pdf.rect(MARGINS.side, top + height, width, 0.5).fill(COLORS.rule);

  for (const { edge, align, lines, photo } of row.columns) {
    let y = top + row.padding;
    if (photo) pdf.image(Buffer.from(photo), edge, y, { fit: [PHOTO_SIDE, PHOTO_SIDE] });
    for (const line of lines) {
      typesetter.draw(line, edge, y, align);
      y += line.style.leading;
    }
  }
}
