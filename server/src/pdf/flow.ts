import type { Row, Section } from './content';
import { drawRow, heightOf, setRow, takeTop, type SetRow } from './rows';
import { MARGINS } from './theme';
import type { Typesetter } from './typesetter';

const SECTION_GAP = 10;
const UNDER_HEADING = 3;
/** A row up to this tall moves to the next page whole, and a taller one starts with this much. */
const UNBROKEN_HEIGHT = 84;
/** A section with no more rows than this starts only where all of them can. */
const UNBROKEN_ROWS = 6;

const roomToStart = (rows: SetRow[]) =>
  rows.reduce((room, row) => room + Math.min(heightOf(row), UNBROKEN_HEIGHT), 0);

function rowsKeptWith(rows: Row[], index: number) {
  if (index === 0 && rows.length <= UNBROKEN_ROWS) return rows.slice(1);
  return rows[index]?.keepWithNext ? rows.slice(index + 1, index + 2) : [];
}

const headingRow = (words: string): Row => ({
  look: 'ruled',
  cells: [{ texts: [['heading', words]] }],
});

/** Lays sections down the page from `top`, adding pages as they fill. */
export function flowSections(
  pdf: PDFKit.PDFDocument,
  typesetter: Typesetter,
  sections: Section[],
  top: number,
): void {
  let y = top;
  const roomLeft = () => pdf.page.height - MARGINS.bottom - y;
  const set = (row: Row) => setRow(typesetter, row, pdf.page.width);

  function draw(row: SetRow) {
    drawRow(pdf, typesetter, row, y);
    y += heightOf(row);
  }

  const openingOf = ({ heading, header }: Section, suffix = '') =>
    [...(heading ? [headingRow(heading + suffix)] : []), ...(header ? [header] : [])].map(set);

  function open(opening: SetRow[]) {
    opening.forEach(draw);
    if (opening.length === 1) y += UNDER_HEADING;
  }

  function turnPage(opening: SetRow[]) {
    pdf.addPage();
    y = MARGINS.top;
    open(opening);
  }

  for (const section of sections.filter(({ rows }) => rows.length > 0)) {
    const carryOver = () => turnPage(openingOf(section, ', continued'));

    for (const [index, source] of section.rows.entries()) {
      const row = set(source);
      const needed = roomToStart([row, ...rowsKeptWith(section.rows, index).map(set)]);
      if (index === 0) {
        const opening = openingOf(section);
        if (roomToStart(opening) + UNDER_HEADING + needed > roomLeft()) turnPage(opening);
        else open(opening);
      } else if (needed > roomLeft()) {
        carryOver();
      }

      while (heightOf(row) > roomLeft()) {
        draw(takeTop(row, roomLeft()));
        carryOver();
      }
      draw(row);
    }
    y += SECTION_GAP;
  }
}
