import type { STYLES } from './theme';

/** A paragraph. One with no words takes no room. */
export type Text = [style: keyof typeof STYLES, words: string | null | undefined];

export interface Cell {
  texts: Text[];
  /** A JPEG, in place of the texts. */
  photo?: Uint8Array;
  /** In points. Cells without one share what is left. */
  width?: number;
  align?: 'right';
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

/** What a document says, in the few shapes that the typesetter knows. */
export interface PdfContent {
  kind: string;
  /** Tells it from others of its kind, on every page. */
  label: string;
  size: 'A4' | 'LETTER';
  sections: Section[];
  smallPrint: string;
}
