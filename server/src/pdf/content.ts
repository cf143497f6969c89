import type { STYLES } from './theme';

/** A paragraph. One with no words takes no room. */
export type Text = [style: keyof typeof STYLES, words: string | null | undefined];

export interface Cell {
  texts: Text[];
  /** A JPEG, above the texts. */
  photo?: Uint8Array;
  /** What a QR code holds. It stands above the texts, as wide as the cell. */
  qr?: string;
  /** Leaves room and a line to sign on, above the texts. */
  signed?: true;
  /** In points. Cells without one share what is left. */
  width?: number;
  align?: 'center' | 'right';
}

/** Cells side by side, which flow on to the next page together. */
export interface Row {
  cells: Cell[];
  look?: 'spaced' | 'ruled' | 'panel';
  /** Never the last row of a page. */
  keepWithNext?: boolean;
}

/** One with no rows is left out. */
export interface Section {
  heading?: string;
  /** A table's column names, repeated on each of its pages. */
  header?: Row;
  rows: Row[];
}

export type SheetSize = 'A4' | 'LETTER';

interface Titled {
  kind: string;
  /** Tells it from others of its kind, on every page. */
  label: string;
  /** The shop's, which tells whose forms Han characters take when the text does not. */
  timezone?: string;
}

/** What a document says, in the few shapes that the templates know. */
export interface PdfContent extends Titled {
  /** A roll is 80 mm wide, as long as it needs, and all black. */
  size: SheetSize | 'ROLL';
  sections: Section[];
  smallPrint: string;
}

/** One page, whose template has a place for each cell. */
export interface FixedPage extends Titled {
  template: 'poster' | 'tag';
  size?: SheetSize;
  cells: Record<string, Cell>;
}
