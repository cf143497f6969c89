import { LIMITS, wordErased } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import type { Cell, FixedPage, PdfContent, Row, Section, Text } from './content';
import {
  countLines,
  isPrintable,
  onOneLine,
  paragraphsOf,
  PLACEHOLDER,
  usualHanForms,
} from './paragraphs';
import { qrSvg } from './qr-svg';
import { POSTER } from './templates/poster';
import { ROLL, SHEETS } from './templates/sections';
import { TAG } from './templates/tag';
import type { Typst } from './typst';

const TEMPLATES = { A4: SHEETS, LETTER: SHEETS, ROLL, poster: POSTER, tag: TAG };

/** A row with no cell beyond these moves to the next page whole. */
const UNBROKEN = { characters: 400, paragraphs: 6 };

const cellOf = (...texts: Text[]): Cell => ({ texts });
const wordsIn = (cells: Cell[]) =>
  cells.flatMap(({ texts }) => texts.flatMap(([, words]) => words ?? [])).join('\n');

function isLong(cell: Cell) {
  const words = wordsIn([cell]);
  return words.length > UNBROKEN.characters || countLines(words) > UNBROKEN.paragraphs;
}

const headingRow = (words: string): Row => ({
  look: 'ruled',
  keepWithNext: true,
  cells: [cellOf(['heading', words])],
});

export function renderPdf(
  t: TFunction,
  content: PdfContent | FixedPage,
  typst: Typst,
  now: Date,
): Buffer {
  const { kind, label, size, timezone, template, cells, sections, smallPrint } =
    'template' in content
      ? { ...content, sections: [], smallPrint: null }
      : { ...content, template: content.size, cells: {} };
  const title = `${kind} · ${label}`;
  const allWords = wordsIn([
    ...Object.values<Cell>(cells),
    ...sections.flatMap(({ rows }) => rows.flatMap((row) => row.cells)),
  ]);
  const { language } = new Intl.Locale(t('language'));
  const hanForms = language === 'ja' ? 'japanese' : usualHanForms(allWords, timezone);
  // Each line is a block to Typst, whose memory no limit on a thread's heap bounds.
  const keepsLines = countLines(allWords) <= LIMITS.pdfLines;
  const files = new Map<string, Uint8Array>();

  function fileOf(photo: Uint8Array) {
    const name = `/photo-${files.size}.jpg`;
    files.set(name, photo);
    return name;
  }
  const worded = ([look, words]: Text): Text => [look, words && wordErased(words, t)];
  const cellData = ({ texts, photo, qr, ...cell }: Cell) => ({
    ...cell,
    paragraphs: texts
      .map(worded)
      .flatMap((text) => paragraphsOf(keepsLines ? text : onOneLine(text), hanForms)),
    photo: photo && fileOf(photo),
    qr: qr ? { value: qr, svg: qrSvg(qr) } : undefined,
  });
  const rowData = (row: Row) => ({
    ...row,
    cells: row.cells.map(cellData),
    long: row.cells.some(isLong),
  });
  const sectionData = ({ heading, header, rows }: Section) => ({
    heading: heading ? rowData(headingRow(heading)) : undefined,
    header: header && rowData(header),
    rows: rows.map(rowData),
  });

  const namedCells = Object.entries({
    wordmark: cellOf(['wordmark', 'Mendlane']),
    kind: cellOf(['kind', kind]),
    title: cellOf(['caption', title]),
    // Only the template knows the numbers.
    pageNumber: cellOf(['caption', t('pdf.page', { page: '{page}', pages: '{pages}' })]),
    smallPrint: cellOf(
      ['caption', smallPrint],
      ['caption', isPrintable(allWords) ? null : t('pdf.unprintable', { mark: PLACEHOLDER })],
    ),
    ...cells,
  });
  const data = {
    title,
    size,
    language,
    cells: Object.fromEntries(namedCells.map(([name, cell]) => [name, cellData(cell)])),
    sections: sections.filter(({ rows }) => rows.length > 0).map(sectionData),
  };
  return typst.pdf({ template: TEMPLATES[template], data, files }, now);
}
